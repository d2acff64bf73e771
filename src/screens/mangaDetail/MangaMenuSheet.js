import BottomSheet from '../../components/overlays/BottomSheet';
import Confirmation from '../../components/overlays/Confirmation';
import SheetMenu from '../../components/overlays/SheetMenu';
import { useServices } from '../../hooks/useServices';
import { formatQuantity } from '../../utils/text';

const describeRemoval = (review) => {
  if (!review) {
    return 'Reviews of this manga will be hidden again.';
  }
  const deletedItems =
    review.likeCount > 0
      ? `Your review and its ${formatQuantity(review.likeCount, 'like')}`
      : 'Your review';
  return `${deletedItems} will be deleted, and other reviews of this manga will be hidden again.`;
};

/** `sheet` comes from useSheet, with a read entry as its subject. */
const MangaMenuSheet = ({ sheet }) => {
  const { reading } = useServices();
  const readEntry = sheet.subject;
  if (!readEntry) {
    return null;
  }

  const removalMenuItem = {
    label: 'Remove from my list',
    icon: 'book-remove-outline',
    isDestructive: true,
    content: (
      <Confirmation
        title="Remove from your list?"
        message={describeRemoval(readEntry.review)}
        confirmLabel="Remove from my list"
        cancelLabel="Keep it"
        onConfirm={() => reading.removeFromList(readEntry.mangaId)}
        onClose={sheet.close}
      />
    ),
  };

  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close}>
      <SheetMenu items={[removalMenuItem]} onClose={sheet.close} />
    </BottomSheet>
  );
};

export default MangaMenuSheet;
