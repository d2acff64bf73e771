import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSheet } from '../../hooks/useSheet';
import ConfirmationSheet from '../overlays/ConfirmationSheet';

/** Asks before the user leaves a screen that `hasChanges`. */
const DiscardChangesSheet = ({ hasChanges }) => {
  const navigation = useNavigation();
  const sheet = useSheet();
  usePreventRemove(hasChanges, ({ data }) => sheet.open(data.action));

  // iOS can freeze when a modal opens while a swipe back is being cancelled.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasChanges });
  }, [navigation, hasChanges]);

  return (
    <ConfirmationSheet
      sheet={sheet}
      title="Discard what you typed?"
      message="It hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(sheet.subject)}
    />
  );
};

export default DiscardChangesSheet;
