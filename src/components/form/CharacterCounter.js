import { countCharacters } from '../../utils/text';
import AppText from '../AppText';

const CharacterCounter = ({ text, limit }) => {
  const characterCount = countCharacters(text);
  return (
    <AppText
      variant="caption"
      color={characterCount > limit ? 'danger' : 'textMuted'}
      aria-label={`${characterCount} of ${limit} characters`}
    >
      {characterCount}/{limit}
    </AppText>
  );
};

export default CharacterCounter;
