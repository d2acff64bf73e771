import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import HalftonePanel from '../../components/HalftonePanel';
import Notice from '../../components/Notice';
import SectionLabel from '../../components/SectionLabel';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

const RecoveryCodeCard = () => {
  const { account, clipboard, showToast } = useServices();
  const [recoveryCode, setRecoveryCode] = useState(null);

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
          {recoveryCode ?? '••••-••••-••••-••••'}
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
          label="Make a code"
          isBusy={createCodeAction.isRunning}
          onPress={createCodeAction.run}
        />
      )}
    </Card>
  );
};

export default RecoveryCodeCard;
