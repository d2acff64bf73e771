import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { LIMITS } from '../services/api/generated/limits';
import { sliceCharacters } from '../utils/text';

const DEBOUNCE_MS = 300;

/** Returns the debounced, trimmed text of a search field and the field's change handler. */
export const useSearchText = () => {
  const [searchText, setSearchText] = useState('');
  const setSearchTextLater = useDebouncedCallback(setSearchText, DEBOUNCE_MS);

  const setTypedText = (typedText) => {
    const text = sliceCharacters(typedText.trim(), LIMITS.searchQuery);
    setSearchTextLater(text);
    if (text === '') {
      setSearchTextLater.flush();
    }
  };

  return [searchText, setTypedText];
};
