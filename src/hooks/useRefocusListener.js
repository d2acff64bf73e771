import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Calls `listener` each time the user comes back to this screen. */
export const useRefocusListener = (listener) => {
  const navigation = useNavigation();
  const hasBlurredRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        hasBlurredRef.current = true;
      }),
    [navigation],
  );

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (hasBlurredRef.current) {
          listener();
        }
      }),
    [navigation, listener],
  );
};
