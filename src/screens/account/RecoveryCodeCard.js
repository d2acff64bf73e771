import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import HalftonePanel from '../../components/HalftonePanel';
import Notice from '../../components/Notice';
import ConfirmationSheet from '../../components/overlays/ConfirmationSheet';
import SectionLabel from '../../components/SectionLabel';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useAccountStore } from '../../hooks/useStores';

const RecoveryCodeCard = () => {
  const { account, clipboard, showToast } = useServices();
  const [recoveryCode, setRecoveryCode] = useState(null);
  const hasRecoveryCode = useAccountStore((state) => state.hasRecoveryCode);
  const replaceSheet = useSheet();

  const createCodeAction = useAsyncAction(async () => {
    setRecoveryCode(await account.createRecoveryCode());
  });

  const copyCode = () => {
    clipboard.copyText(recoveryCode);
    showToast({ message: 'Code copied' });
  };

  return (
    <Card>
      <SectionLabel label="Your recovery code" />
      <HalftonePanel>
        <AppText
          selectable
          isCentered
          aria-hidden={!recoveryCode}
          variant="code"
          color={recoveryCode ? 'accent' : 'textMuted'}
        >
          {recoveryCode ?? '···· ···· ···· ····'}
        </AppText>
      </HalftonePanel>
      <AppText variant="caption" color="textMuted">
        Shown once. Making a new code cancels {recoveryCode ? 'this one' : 'the last'}.
      </AppText>
      {createCodeAction.errorMessage && <Notice message={createCodeAction.errorMessage} />}
      {recoveryCode ? (
        <Button
          isLarge
          variant="primary"
          icon="content-copy"
          label="Copy code"
          onPress={copyCode}
        />
      ) : (
        <Button
          isLarge
          variant="primary"
          icon="key-outline"
          label={hasRecoveryCode ? 'Make a new code' : 'Make a code'}
          isBusy={createCodeAction.isRunning}
          onPress={hasRecoveryCode ? replaceSheet.open : createCodeAction.run}
        />
      )}
      <ConfirmationSheet
        sheet={replaceSheet}
        title="Replace your code?"
        message="The code you saved stops working, so save the new one before you leave this screen."
        confirmLabel="Replace code"
        cancelLabel="Keep my code"
        onConfirm={createCodeAction.run}
      />
    </Card>
  );
};

export default RecoveryCodeCard;
