import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import IconButton from '../IconButton';
import TextBox from './TextBox';

const SearchField = ({ placeholder, autoFocus = false, onChangeText }) => {
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(false);

  const handleChangeText = (text) => {
    setHasText(text !== '');
    onChangeText(text);
  };

  const clearText = () => {
    inputRef.current.clear();
    inputRef.current.focus();
    handleChangeText('');
  };

  return (
    <TextBox
      ref={inputRef}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="magnify"
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={handleChangeText}
      style={styles.field}
    >
      {hasText && <IconButton isPlain icon="close-circle" label="Clear" onPress={clearText} />}
    </TextBox>
  );
};

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screenEdge, marginBottom: spacing.md },
});

export default SearchField;
