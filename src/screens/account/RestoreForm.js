import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextBox from '../../components/form/TextBox';
import Notice from '../../components/Notice';
import ConfirmationSheet from '../../components/overlays/ConfirmationSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useLocalDataDescription } from './useLocalDataDescription';

const RestoreForm = ({ buttonVariant }) => {
  const { account, showToast } = useServices();
  const [recoveryCode, setRecoveryCode] = useState('');
  const localData = useLocalDataDescription();
  const warningSheet = useSheet();

  const restoreAccountAction = useAsyncAction(async () => {
    await account.restoreAccount(recoveryCode);
    showToast({ message: 'Account restored' });
  });

  // The warning comes first, because the request that identifies the code's account also signs
  // out that account's other phone.
  const handleRestorePress = localData === '' ? restoreAccountAction.run : warningSheet.open;

  return (
    <Card>
      <TextBox
        aria-label="Recovery code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        isInvalid={Boolean(restoreAccountAction.errorMessage)}
        onChangeText={setRecoveryCode}
      />
      {restoreAccountAction.errorMessage && <Notice message={restoreAccountAction.errorMessage} />}
      <Button
        isLarge
        variant={buttonVariant}
        label="Restore my account"
        isDisabled={recoveryCode.trim() === ''}
        isBusy={restoreAccountAction.isRunning}
        onPress={handleRestorePress}
      />
      <ConfirmationSheet
        sheet={warningSheet}
        title="Restore on this phone?"
        message={`If the code belongs to a different account, you'll leave behind ${localData}. If it's for this account, you keep everything.`}
        confirmLabel="Restore"
        onConfirm={restoreAccountAction.run}
      />
    </Card>
  );
};

export default RestoreForm;
