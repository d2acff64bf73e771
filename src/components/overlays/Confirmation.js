import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPressBlocked } from '../../hooks/useIsPressBlocked';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';

/** Sheet content that confirms an irreversible action. It stays open if `onConfirm` rejects. */
const Confirmation = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}) => {
  // The confirm button can appear exactly where the menu row was.
  const isPressBlocked = useIsPressBlocked(title, null);
  const confirmAction = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textBody" style={styles.message}>
        {message}
      </AppText>
      {confirmAction.errorMessage && <Notice message={confirmAction.errorMessage} />}
      <Button
        isLarge
        isDestructive={isDestructive}
        label={confirmLabel}
        ignoresPresses={isPressBlocked}
        isBusy={confirmAction.isRunning}
        onPress={confirmAction.run}
      />
      <Button
        isLarge
        variant="text"
        label={cancelLabel}
        isDisabled={confirmAction.isRunning}
        onPress={onClose}
      />
    </>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});

export default Confirmation;
