import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { findLengthError } from '../../utils/text';
import AppText from '../AppText';
import Notice from '../Notice';
import SectionLabel from '../SectionLabel';
import CharacterCounter from './CharacterCounter';
import TextBox from './TextBox';

/**
 * A labelled react-hook-form field. `hint` replaces the counter for `limit`, and `findError(text)`
 * returns a message for any further rule that the text breaks.
 */
const FormField = ({
  control,
  name,
  label,
  hint,
  limit,
  requiredMessage,
  findError,
  ...textBoxProps
}) => {
  const validate = (text) => {
    if (text.trim() === '') {
      return requiredMessage;
    }
    return findLengthError(text, limit) ?? findError?.(text.trim());
  };
  const {
    field: { ref: inputRef, value: text, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });

  return (
    <View style={styles.field}>
      <SectionLabel label={label}>
        {hint === undefined ? (
          <CharacterCounter text={text} limit={limit} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </SectionLabel>
      <TextBox
        {...textBoxProps}
        ref={inputRef}
        aria-label={label}
        initialText={text}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        style={textBoxProps.multiline && styles.multilineBox}
      />
      {error && <Notice message={error.message} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginVertical: spacing.xs },
  multilineBox: { minHeight: 120 },
});

export default FormField;
