import Button from '../../components/Button';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Logo from '../../components/Logo';
import EmptyState from '../../components/states/EmptyState';
import Spinner from '../../components/states/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAccountStore, useIsOnline } from '../../hooks/useStores';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** Shown until the anonymous account exists. */
const SignupScreen = () => {
  const { account } = useServices();
  const isOnline = useIsOnline();
  const errorCode = useAccountStore((state) => state.signupErrorCode);
  const retrySignupAction = useAsyncAction(account.signUp);

  const renderContent = () => {
    if (isOnline && !errorCode) {
      return (
        <EmptyState illustration={<Logo />} title="Atogaki" message="Say anything. Spoil no one.">
          <Spinner />
        </EmptyState>
      );
    }
    const offlineMessage =
      "Atogaki needs a connection the first time. It will carry on by itself when you're online.";
    return (
      <EmptyState
        illustration={<Logo />}
        title={isOnline ? "Couldn't get started." : "You're offline."}
        message={isOnline ? getErrorMessage(errorCode) : offlineMessage}
      >
        <Button
          icon="refresh"
          label="Try again"
          isBusy={retrySignupAction.isRunning}
          onPress={retrySignupAction.run}
        />
      </EmptyState>
    );
  };

  return (
    <Screen>
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
};

export default SignupScreen;
