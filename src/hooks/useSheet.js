import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** State for a BottomSheet. `subject` outlives `close`, so the content stays during the animation. */
export const useSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  const [subject, setSubject] = useState(null);

  const open = useCallback((nextSubject) => {
    Keyboard.dismiss();
    setSubject(nextSubject);
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);

  return { isOpen, subject, open, close };
};
