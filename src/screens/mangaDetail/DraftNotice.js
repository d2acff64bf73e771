import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useHasDraft } from '../../hooks/useStores';

const DraftNotice = ({ mangaId }) => {
  const navigation = useNavigation();
  const hasDraft = useHasDraft(mangaId);
  if (!hasDraft) {
    return null;
  }
  return (
    <Notice
      icon="file-document-edit-outline"
      color="warning"
      message="You have a draft that hasn't been sent."
      action={{ label: 'Open draft', onPress: () => navigation.navigate('Compose', { mangaId }) }}
    />
  );
};

export default DraftNotice;
