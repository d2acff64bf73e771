import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import MenuRow from '../../components/MenuRow';
import Spinner from '../../components/states/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

const AccountSection = () => {
  const { navigate } = useNavigation();
  const { listTransfer } = useServices();
  const exportListAction = useAsyncAction(listTransfer.exportList, { showsErrorToast: true });

  return (
    <Section label="Account">
      <Card hasRows>
        <MenuRow
          hasChevron
          icon="key-outline"
          label="Move to a new phone"
          onPress={() => navigate('MoveAccount')}
        />
        <MenuRow
          hasChevron
          icon="tray-arrow-down"
          label="Import a list"
          onPress={() => navigate('ImportList')}
        />
        <MenuRow
          hasChevron={!exportListAction.isRunning}
          icon="tray-arrow-up"
          label="Export my list"
          aria-busy={exportListAction.isRunning}
          onPress={exportListAction.run}
        >
          {exportListAction.isRunning && <Spinner />}
        </MenuRow>
        <MenuRow
          hasChevron
          icon="account-cancel-outline"
          label="Blocked readers"
          onPress={() => navigate('BlockList')}
        />
      </Card>
    </Section>
  );
};

export default AccountSection;
