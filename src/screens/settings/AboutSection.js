import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import ConfirmationSheet from '../../components/overlays/ConfirmationSheet';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import VersionFooter from './VersionFooter';

const AboutSection = () => {
  const navigation = useNavigation();
  const { account, clipboard, linking, showToast, supportEmail } = useServices();
  const deleteSheet = useSheet();

  const contactSupport = async () => {
    try {
      await linking.openURL(`mailto:${supportEmail}`);
    } catch {
      // openURL rejects on a phone with no mail app.
      clipboard.copyText(supportEmail);
      showToast({ message: `Copied our address: ${supportEmail}` });
    }
  };

  const deleteAccount = async () => {
    await account.deleteAccount();
    showToast({ message: 'Your account was deleted' });
  };

  return (
    <>
      <Card hasRows>
        <MenuRow
          hasChevron
          icon="script-text-outline"
          label="Rules and privacy"
          onPress={() => navigation.navigate('Rules')}
        />
        <MenuRow hasChevron icon="email-outline" label="Contact us" onPress={contactSupport} />
        <MenuRow
          isDestructive
          icon="trash-can-outline"
          label="Delete my account"
          onPress={deleteSheet.open}
        />
      </Card>
      <VersionFooter />
      <ConfirmationSheet
        sheet={deleteSheet}
        title="Delete your account?"
        message="Your list, reviews, likes, requests and drafts will be erased from our server and this phone. This can't be undone, even with a recovery code."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        onConfirm={deleteAccount}
      />
    </>
  );
};

export default AboutSection;
