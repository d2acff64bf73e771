import { useAccountStore } from '../hooks/useStores';
import SignedOutScreen from '../screens/account/SignedOutScreen';
import SignupScreen from '../screens/account/SignupScreen';
import RootStack from './RootStack';

const AccountSwitch = () => {
  const accountId = useAccountStore((account) => account.credentials?.id);
  const isTokenRejected = useAccountStore((account) => account.isTokenRejected);

  if (isTokenRejected) {
    return <SignedOutScreen />;
  }
  if (!accountId) {
    return <SignupScreen />;
  }
  // The key discards every screen's state when another account is restored.
  return <RootStack key={accountId} />;
};

export default AccountSwitch;
