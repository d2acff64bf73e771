import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CharacterCounter from '../../components/form/CharacterCounter';
import Icon from '../../components/Icon';
import { LIMITS } from '../../services/api/generated/limits';
import { spacing } from '../../styles/theme';

const getHint = ({ text, lengthError, hasSavedReview }) => {
  if (lengthError) {
    return { icon: 'alert-circle-outline', color: 'danger', message: lengthError };
  }
  if (hasSavedReview && text.trim() === '') {
    return {
      icon: 'trash-can-outline',
      color: 'warning',
      message: 'Sending this empty deletes your review.',
    };
  }
  return {
    icon: 'eye-off-outline',
    color: 'textMuted',
    message: 'Spoilers are fine. Only readers see it.',
  };
};

const EditorFooter = ({ text, lengthError, hasSavedReview }) => {
  const { icon, color, message } = getHint({ text, lengthError, hasSavedReview });
  return (
    <View style={styles.footer}>
      <Icon name={icon} color={color} size="sm" />
      <View aria-live="polite" collapsable={false} style={styles.hint}>
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
      </View>
      <CharacterCounter text={text} limit={LIMITS.reviewText} />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  hint: { flex: 1 },
});

export default EditorFooter;
