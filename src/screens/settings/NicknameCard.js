import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/form/FormField';
import Notice from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { LIMITS } from '../../services/api/generated/limits';
import { spacing } from '../../styles/theme';
import { PLACEHOLDER_NAME } from '../../utils/text';

const NicknameCard = ({ savedNickname }) => {
  const { account, showToast } = useServices();
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { nickname: savedNickname },
  });

  const saveNicknameAction = useAsyncAction(async ({ nickname }) => {
    await account.updateMe({ nickname });
    Keyboard.dismiss();
    showToast({ message: 'Nickname saved' });
  });
  const submitForm = handleSubmit(saveNicknameAction.run);

  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name="nickname"
        label="Nickname"
        limit={LIMITS.nickname}
        placeholder={PLACEHOLDER_NAME}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      >
        <Button label="Save" isBusy={saveNicknameAction.isRunning} onPress={submitForm} />
      </FormField>
      {saveNicknameAction.errorMessage && <Notice message={saveNicknameAction.errorMessage} />}
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        Leave it empty to post as {PLACEHOLDER_NAME}.
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});

export default NicknameCard;
