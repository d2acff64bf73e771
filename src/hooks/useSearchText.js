import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { LIMITS } from '../services/api/generated/limits';

const DEBOUNCE_MS = 300;

/** Returns the debounced, trimmed text of a search field and the field's change handler. */
export const useSearchText = () => {
  const [typedText, setTypedText] = useState('');
  const limitedText = [...typedText.trim()].slice(0, LIMITS.searchQuery).join('');
  const [debouncedText] = useDebounce(limitedText, DEBOUNCE_MS);
  // Clearing the field takes effect without the delay.
  return [limitedText === '' ? '' : debouncedText, setTypedText];
};
