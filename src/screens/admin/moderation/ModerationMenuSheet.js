import { compact } from 'es-toolkit';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/overlays/BottomSheet';
import Confirmation from '../../../components/overlays/Confirmation';
import SheetMenu from '../../../components/overlays/SheetMenu';

const listAvailableActions = (author, actions) => {
  if (author.role === 'operator') {
    return [actions.deleteReview];
  }
  return compact([
    actions.deleteReview,
    author.banned ? actions.unbanUser : actions.banUser,
    author.nickname !== '' && actions.clearNickname,
    actions.deleteUser,
  ]);
};

/** `sheet` comes from useSheet, with a review as its subject. */
const ModerationMenuSheet = ({ sheet, getActions }) => {
  const review = sheet.subject;
  if (!review) {
    return null;
  }

  const items = listAvailableActions(review.author, getActions(review)).map((action) => ({
    label: action.confirmLabel,
    icon: action.icon,
    content: <Confirmation {...action} onClose={sheet.close} />,
  }));

  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close}>
      <AppText selectable variant="caption" color="textMuted">
        Account {review.author.id}
      </AppText>
      <SheetMenu items={items} onClose={sheet.close} />
    </BottomSheet>
  );
};

export default ModerationMenuSheet;
