import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { Pressable } from 'react-native';
import MangaRow from '../../components/manga/MangaRow';
import ReviewCard from '../../components/review/ReviewCard';
import { useManga } from '../../hooks/useStores';
import { PRESSED_OPACITY } from '../../styles/motion';

// Keeps the start of a scroll from showing as a press.
const PRESS_DELAY_MS = 80;

const getPressStyle = ({ pressed }) => pressed && { opacity: PRESSED_OPACITY };

const FeedCard = ({ review, onOpenMenu }) => {
  const navigation = useNavigation();
  const manga = useManga(review.mangaId);
  const openManga = () => navigation.navigate('MangaDetail', { mangaId: manga.id });

  // The card is not an accessibility element, so a screen reader reaches each control inside it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={openManga}
      style={getPressStyle}
    >
      <ReviewCard
        review={review}
        header={<MangaRow role="link" manga={manga} onPress={openManga} />}
        hasReadItButton
        onOpenMenu={onOpenMenu}
      />
    </Pressable>
  );
};

// A review with a pending write is a new object on each render, so props are compared by value.
export default memo(FeedCard, isEqual);
