import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useServices } from '../../hooks/useServices';

const ReadItPrompt = ({ mangaId }) => {
  const { reading } = useServices();
  return (
    <>
      <Button
        isLarge
        variant="primary"
        icon="check"
        label="Read it"
        onPress={() => reading.markAsRead(mangaId)}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        Finished or caught up? This shows all its reviews.
      </AppText>
    </>
  );
};

export default ReadItPrompt;
