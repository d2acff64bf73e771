import { useEffect, useState } from 'react';

export const PRESS_BLOCK_MS = 600;

/**
 * Returns true for a moment after `contentKey` changes from `initialKey` or a later value. A tap in
 * that time was aimed at the previous content, so it must not act on what replaced it.
 */
export const useIsPressBlocked = (contentKey, initialKey = contentKey) => {
  const [acceptedKey, setAcceptedKey] = useState(initialKey);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptedKey(contentKey), PRESS_BLOCK_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  // An undefined key means that there was no previous content.
  return acceptedKey !== undefined && acceptedKey !== contentKey;
};
