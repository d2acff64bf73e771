import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once `isFinished`. Unlike a call after an await, it cannot run on a closed screen. */
export const useGoBackWhen = (isFinished) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
};
