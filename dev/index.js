// The browser preview's entry point. It hands browser stand-ins to the same App as ../index.js.
import { AppRegistry } from 'react-native';
import App from '../App';
import { createAppServices } from '../src/services/createAppServices';
import { createBrowserPlatform } from './standIns/createBrowserPlatform';
import { getSelectedLogin, setUpToolbar, signInTestLogin } from './toolbar';

const login = getSelectedLogin();
const services = createAppServices(createBrowserPlatform({ storagePrefix: `${login.key}:` }));
await signInTestLogin(login, services);
setUpToolbar(login);

AppRegistry.registerComponent('Atogaki', () => App);
AppRegistry.runApplication('Atogaki', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
