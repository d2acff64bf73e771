import { NEW_INSTALL, TEST_LOGINS } from './testLogins.mjs';

const LOGINS = [NEW_INSTALL, ...TEST_LOGINS];
const parameters = new URLSearchParams(location.search);

const runDevCommand = async (path) => {
  const response = await fetch(`/dev-commands/${path}`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`POST /dev-commands/${path} returned status ${response.status}`);
  }
};

const clearStoredData = (login) =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(`${login.key}:`))
    .forEach((key) => localStorage.removeItem(key));

export const getSelectedLogin = () =>
  LOGINS.find((login) => login.key === parameters.get('login')) ?? NEW_INSTALL;

/** Creates a test login's account on the server and stores its credentials in the app. */
export const signInTestLogin = async ({ key, id, token }, { accountStore }) => {
  if (token) {
    await runDevCommand(`logins/${key}`);
    accountStore.setState({ credentials: { id, token }, hasAcceptedRules: true });
  }
};

export const setUpToolbar = (selectedLogin) => {
  const toolbar = document.getElementById('toolbar');
  if (parameters.get('toolbar') === 'off') {
    toolbar.remove();
    return;
  }

  const { login: loginSelect, seed: seedButton } = toolbar.elements;
  loginSelect.append(...LOGINS.map(({ label, key }) => new Option(label, key)));
  loginSelect.value = selectedLogin.key;
  loginSelect.addEventListener('change', () => {
    if (loginSelect.value === NEW_INSTALL.key) {
      clearStoredData(NEW_INSTALL);
    }
    location.search = `?login=${loginSelect.value}`;
  });

  seedButton.addEventListener('click', async () => {
    seedButton.disabled = true;
    await runDevCommand('seed');
    location.reload();
  });
};
