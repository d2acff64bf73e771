import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns a list ref. Pressing the active tab scrolls that list to the top and calls `onReselect`. */
export const useTabReselect = (onReselect) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          onReselect();
        }
      }),
    [navigation, onReselect],
  );

  return listRef;
};
