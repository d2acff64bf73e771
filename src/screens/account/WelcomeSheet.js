import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconBullet from '../../components/IconBullet';
import Logo from '../../components/Logo';
import BottomSheet from '../../components/overlays/BottomSheet';
import SentenceLink from '../../components/SentenceLink';
import { useServices } from '../../hooks/useServices';
import { useAccountStore } from '../../hooks/useStores';
import { logUnexpectedError } from '../../services/api/ApiError';
import { spacing } from '../../styles/theme';

const WelcomeSheet = () => {
  const navigation = useNavigation();
  const { account, pushRegistration } = useServices();
  const hasAcceptedRules = useAccountStore((state) => state.hasAcceptedRules);
  // The sheet closes while the Rules screen is above the tabs.
  const isFocused = useIsFocused();

  const acceptRules = () => {
    account.acceptRules();
    pushRegistration.requestPushPermission().catch(logUnexpectedError);
  };

  return (
    <BottomSheet isOpen={!hasAcceptedRules && isFocused}>
      <Logo />
      <AppText role="heading" variant="heading" isCentered>
        Say anything. Spoil no one.
      </AppText>
      <IconBullet icon="eye-off-outline">
        Reviews stay hidden until you've read the manga.
      </IconBullet>
      <IconBullet icon="incognito">No sign-up. A nickname is optional.</IconBullet>
      <IconBullet icon="heart-outline">
        No replies, just quiet likes. We can tell you when you get one.
      </IconBullet>
      <View style={styles.actions}>
        <Button isLarge variant="primary" label="Agree and continue" onPress={acceptRules} />
        <SentenceLink
          prefix="You agree to the"
          label="community rules"
          onPress={() => navigation.navigate('Rules')}
        />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm, marginBottom: -spacing.md },
});

export default WelcomeSheet;
