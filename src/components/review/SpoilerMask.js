import { useReadEntry } from '../../hooks/useReadEntry';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useStores';
import Button from '../Button';
import MaskPanel from './MaskPanel';

const SpoilerMask = ({ mangaId, hasReadItButton }) => {
  const { reading } = useServices();
  const isOnline = useIsOnline();
  const isRead = useReadEntry(mangaId) !== null;

  if (isRead) {
    const message = isOnline
      ? 'Marked as read. Opening this review…'
      : "Marked as read. This review appears as soon as you're online.";
    return <MaskPanel icon="check-circle" iconColor="success" message={message} />;
  }

  return (
    <MaskPanel message="Hidden to avoid spoilers">
      {hasReadItButton && (
        <Button
          label="Read it"
          accessibilityHint="Adds this manga to Mine and shows its reviews"
          onPress={() => reading.markAsRead(mangaId)}
        />
      )}
    </MaskPanel>
  );
};

export default SpoilerMask;
