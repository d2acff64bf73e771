import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/form/DiscardChangesSheet';
import FormField from '../../components/form/FormField';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import StackHeader from '../../components/layout/StackHeader';
import Notice from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useServices } from '../../hooks/useServices';
import { LIMITS } from '../../services/api/generated/limits';

const TitleRequestScreen = ({ route }) => {
  const { catalog, showToast } = useServices();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { title: route.params.title, author: '', note: '' },
  });

  const submitRequestAction = useAsyncAction(async (fields) => {
    await catalog.requestTitle(fields);
    showToast({ message: 'Request sent' });
  });
  useGoBackWhen(submitRequestAction.hasSucceeded);

  return (
    <Screen>
      <StackHeader title="Request a title" />
      <ScrollContent>
        <AppText color="textMuted">
          We check every request before adding it. Follow yours in Settings.
        </AppText>
        <FormField
          control={control}
          name="title"
          label="Title"
          limit={LIMITS.requestTitle}
          requiredMessage="Enter the title."
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="author"
          label="Author · optional"
          limit={LIMITS.requestAuthor}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="note"
          label="Note · optional"
          limit={LIMITS.requestNote}
          placeholder="Other titles it goes by, the publisher…"
          multiline
        />
        {submitRequestAction.errorMessage && <Notice message={submitRequestAction.errorMessage} />}
        <Button
          isLarge
          variant="primary"
          label="Submit"
          isBusy={submitRequestAction.isRunning}
          onPress={handleSubmit(submitRequestAction.run)}
        />
      </ScrollContent>
      <DiscardChangesSheet hasChanges={formState.isDirty && !submitRequestAction.hasSucceeded} />
    </Screen>
  );
};

export default TitleRequestScreen;
