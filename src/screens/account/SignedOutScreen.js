import Button from '../../components/Button';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ConfirmationSheet from '../../components/overlays/ConfirmationSheet';
import EmptyState from '../../components/states/EmptyState';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import RestoreForm from './RestoreForm';
import { useLocalDataDescription } from './useLocalDataDescription';

/** Shown when the server rejects this phone's token. */
const SignedOutScreen = () => {
  const { account } = useServices();
  const localData = useLocalDataDescription();
  const startFreshSheet = useSheet();

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          isCompact
          icon="key-outline"
          title="This phone is signed out."
          message="Your account was moved to another phone or deleted. Enter your recovery code to bring it back here."
        />
        <RestoreForm buttonVariant="primary" />
        <Button isLarge variant="text" label="Start fresh" onPress={startFreshSheet.open} />
      </ScrollContent>
      <ConfirmationSheet
        sheet={startFreshSheet}
        title="Start fresh?"
        message={`You'll get a new, empty account${localData && `, and leave behind ${localData}`}.`}
        confirmLabel="Start a new account"
        onConfirm={account.createAccount}
      />
    </Screen>
  );
};

export default SignedOutScreen;
