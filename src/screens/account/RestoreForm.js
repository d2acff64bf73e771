import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextBox from '../../components/form/TextBox';
import Notice from '../../components/Notice';
import ConfirmSheet from '../../components/overlays/ConfirmSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useLocalDataDescription } from './useLocalDataDescription';

const RestoreForm = ({ buttonVariant }) => {
  const { account, showToast } = useServices();
  const [recoveryCode, setRecoveryCode] = useState('');
  const localData = useLocalDataDescription();
  const warningSheet = useSheet();

  const restoreAccount = useAsyncAction(async () => {
    await account.restoreAccount(recoveryCode);
    showToast({ message: 'Account restored' });
  });

  // The warning comes first, because the request that identifies the code's account also signs
  // out that account's other phone.
  const handleRestorePress = localData === '' ? restoreAccount.run : warningSheet.open;

  return (
    <Card>
      <TextBox
        aria-label="Recovery code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        isInvalid={Boolean(restoreAccount.errorMessage)}
        onChangeText={setRecoveryCode}
      />
      {restoreAccount.errorMessage && <Notice message={restoreAccount.errorMessage} />}
      <Button
        isLarge
        variant={buttonVariant}
        label="Restore my account"
        isDisabled={recoveryCode.trim() === ''}
        isBusy={restoreAccount.isRunning}
        onPress={handleRestorePress}
      />
      <ConfirmSheet
        sheet={warningSheet}
        title="Restore on this phone?"
        message={`If the code belongs to a different account, you'll leave behind ${localData}. If it's for this account, you keep everything.`}
        confirmLabel="Restore"
        onConfirm={restoreAccount.run}
      />
    </Card>
  );
};

export default RestoreForm;
