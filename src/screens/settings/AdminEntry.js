import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/Badge';
import MenuRow from '../../components/MenuRow';
import { useAdminSummary } from '../../hooks/useAdminSummary';
import { formatCount } from '../../utils/text';

const AdminEntry = () => {
  const navigation = useNavigation();
  const { pendingRequestCount, reportedReviewCount } = useAdminSummary();
  const waitingCount = pendingRequestCount + reportedReviewCount;

  return (
    <MenuRow
      hasChevron
      icon="shield-account-outline"
      label="Admin"
      onPress={() => navigation.navigate('Admin')}
    >
      {waitingCount > 0 && <Badge color="accent" label={`${formatCount(waitingCount)} waiting`} />}
    </MenuRow>
  );
};

export default AdminEntry;
