import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/Badge';
import MenuRow from '../../components/MenuRow';

const COLORS_BY_STATUS = { pending: 'warning', approved: 'success', rejected: 'textMuted' };

/** @param {{ request: import('../../services/api/generated/types').TitleRequest }} props */
const TitleRequestRow = ({ request: { title, status, mangaId } }) => {
  const navigation = useNavigation();
  const openManga = () => navigation.navigate('MangaDetail', { mangaId });

  return (
    <MenuRow
      accessible
      aria-label={`${title}, ${status}`}
      label={title}
      onPress={mangaId ? openManga : undefined}
    >
      <Badge
        label={status}
        color={COLORS_BY_STATUS[status]}
        icon={mangaId ? 'arrow-top-right' : undefined}
      />
    </MenuRow>
  );
};

export default TitleRequestRow;
