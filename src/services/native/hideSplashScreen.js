import BootSplash from 'react-native-bootsplash';

export const hideSplashScreen = () => BootSplash.hide({ fade: true });
