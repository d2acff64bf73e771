import { useServices } from '../../hooks/useServices';
import { PLACEHOLDER_NAME } from '../../utils/text';
import BottomSheet from '../overlays/BottomSheet';
import Confirmation from '../overlays/Confirmation';
import SheetMenu from '../overlays/SheetMenu';
import ReportForm from './ReportForm';

/** `sheet` comes from useSheet, with a review as its subject. */
const ReviewMenuSheet = ({ sheet }) => {
  const { safety, showToast } = useServices();
  const review = sheet.subject;
  if (!review) {
    return null;
  }

  const authorName =
    review.authorNickname === PLACEHOLDER_NAME ? 'this reader' : review.authorNickname;

  const blockAuthor = async () => {
    await safety.blockAuthor(review.id);
    showToast({ message: `Blocked ${authorName}` });
  };

  const items = [
    {
      label: 'Report this review',
      icon: 'flag-outline',
      content: <ReportForm reviewId={review.id} onClose={sheet.close} />,
    },
    {
      label: `Block ${authorName}`,
      icon: 'account-cancel-outline',
      isDestructive: true,
      content: (
        <Confirmation
          title={`Block ${authorName}?`}
          message="You won't see their reviews or hear about their likes, and they won't be told. You can undo this in Settings."
          confirmLabel="Block"
          onConfirm={blockAuthor}
          onClose={sheet.close}
        />
      ),
    },
  ];

  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close}>
      <SheetMenu items={items} onClose={sheet.close} />
    </BottomSheet>
  );
};

export default ReviewMenuSheet;
