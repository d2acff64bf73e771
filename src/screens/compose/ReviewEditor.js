import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import TextBox from '../../components/form/TextBox';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import MangaRow from '../../components/manga/MangaRow';
import Notice from '../../components/Notice';
import ConfirmationSheet from '../../components/overlays/ConfirmationSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { LIMITS } from '../../services/api/generated/limits';
import { spacing } from '../../styles/theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { findLengthError } from '../../utils/text';
import EditorFooter from './EditorFooter';
import { useReviewDraft } from './useReviewDraft';

const ReviewEditor = ({ manga, readEntry, onSent }) => {
  const navigation = useNavigation();
  const { drafts, reading, showToast } = useServices();
  const savedText = readEntry?.review?.text ?? '';
  const { text, revision, draft, changeText, discardDraft } = useReviewDraft(manga, savedText);
  const discardSheet = useSheet();
  const lengthError = findLengthError(text, LIMITS.reviewText);

  const sendReviewAction = useAsyncAction(async () => {
    const outcome = await reading.sendReview(manga.id, text);
    const hasLeftScreen = !navigation.isFocused();
    const errorCode = drafts.getDraft(manga.id)?.errorCode;
    if (hasLeftScreen && errorCode) {
      showToast({ tone: 'danger', message: getErrorMessage(errorCode) });
    }
    if (!hasLeftScreen && outcome !== 'rejected') {
      onSent();
    }
  });

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Your review">
        <Button
          variant="primary"
          label="Send"
          isDisabled={Boolean(lengthError)}
          isBusy={sendReviewAction.isRunning}
          onPress={sendReviewAction.run}
        />
      </StackHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <MangaRow manga={manga}>
          {draft && (
            <IconButton
              isPlain
              icon="trash-can-outline"
              label="Discard draft"
              onPress={discardSheet.open}
            />
          )}
        </MangaRow>
        {draft?.errorCode && <Notice message={getErrorMessage(draft.errorCode)} />}
        <TextBox
          key={revision}
          multiline
          autoFocus
          aria-label="Review"
          placeholder="What did you think? You can also leave this empty."
          initialText={text}
          readOnly={sendReviewAction.isRunning}
          isInvalid={Boolean(lengthError)}
          onChangeText={changeText}
          style={styles.textBox}
        />
        <EditorFooter text={text} lengthError={lengthError} hasSavedReview={savedText !== ''} />
      </ScrollView>
      <ConfirmationSheet
        sheet={discardSheet}
        title="Discard this draft?"
        message="What you typed since you last sent will be gone."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={discardDraft}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.md,
  },
  // The box takes the space left above the keyboard, and its text scrolls inside it.
  textBox: { flexGrow: 1, height: 96, maxHeight: 300 },
});

export default ReviewEditor;
