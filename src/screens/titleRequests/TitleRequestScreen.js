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
import { useServices } from '../../hooks/useServices';
import { LIMITS } from '../../services/api/generated/limits';

const TitleRequestScreen = ({ navigation, route }) => {
  const { api, showToast } = useServices();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { title: route.params.title, author: '', note: '' },
  });

  const submitRequest = useAsyncAction(async (fields) => {
    await api.POST('/title-requests', { body: fields });
    showToast({ message: 'Request sent' });
    navigation.goBack();
  });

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
        {submitRequest.errorMessage && <Notice message={submitRequest.errorMessage} />}
        <Button
          isLarge
          variant="primary"
          label="Submit"
          isBusy={submitRequest.isRunning}
          onPress={handleSubmit(submitRequest.run)}
        />
      </ScrollContent>
      <DiscardChangesSheet hasChanges={formState.isDirty && !submitRequest.isRunning} />
    </Screen>
  );
};

export default TitleRequestScreen;
