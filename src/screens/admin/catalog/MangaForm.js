import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import DiscardChangesSheet from '../../../components/form/DiscardChangesSheet';
import FormField from '../../../components/form/FormField';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import StackHeader from '../../../components/layout/StackHeader';
import Notice from '../../../components/Notice';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useGoBackWhen } from '../../../hooks/useGoBackWhen';
import { LIMITS } from '../../../services/api/generated/limits';
import { spacing } from '../../../styles/theme';
import CoverPreview from './CoverPreview';
import {
  convertToFormValues,
  convertToMangaFields,
  findCoverUrlError,
  findKeywordsError,
} from './mangaFormValues';

/** Goes back after `onSubmit(fields)` resolves, or when `isDeleted`. `children` follow the fields. */
const MangaForm = ({ title, submitLabel, initialManga, isDeleted = false, onSubmit, children }) => {
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: convertToFormValues(initialManga),
  });

  const submitFormAction = useAsyncAction((values) => onSubmit(convertToMangaFields(values)));
  const isFinished = submitFormAction.hasSucceeded || isDeleted;
  useGoBackWhen(isFinished);

  return (
    <Screen>
      <StackHeader title={title}>
        <Button
          variant="primary"
          label={submitLabel}
          isBusy={submitFormAction.isRunning}
          onPress={handleSubmit(submitFormAction.run)}
        />
      </StackHeader>
      {submitFormAction.errorMessage && (
        <Notice message={submitFormAction.errorMessage} style={styles.error} />
      )}
      <ScrollContent>
        <CoverPreview control={control} />
        <FormField
          control={control}
          name="title"
          label="Title"
          limit={LIMITS.mangaTitle}
          requiredMessage="Enter the title."
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="author"
          label="Author"
          limit={LIMITS.mangaAuthor}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="coverUrl"
          label="Cover URL"
          hint="optional"
          limit={LIMITS.coverUrl}
          findError={findCoverUrlError}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="keywords"
          label="Other titles and keywords"
          hint="one per line"
          findError={findKeywordsError}
          multiline
        />
        {children}
      </ScrollContent>
      <DiscardChangesSheet hasChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.screenEdge, marginBottom: spacing.md },
});

export default MangaForm;
