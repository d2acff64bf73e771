import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconBullet from '../../components/IconBullet';
import Logo from '../../components/Logo';
import SheetPanel from '../../components/overlays/SheetPanel';
import SentenceLink from '../../components/SentenceLink';
import { useServices } from '../../hooks/useServices';
import { logUnexpectedError } from '../../services/api/ApiError';
import { colors, spacing } from '../../styles/theme';

/** Drawn over the tabs and not in a modal, so that the Rules screen and Android back both work. */
const WelcomeSheet = () => {
  const navigation = useNavigation();
  const { account, pushRegistration } = useServices();

  const acceptRules = () => {
    account.acceptRules();
    pushRegistration.requestPushPermission().catch(logUnexpectedError);
  };

  return (
    <View style={styles.backdrop}>
      <SheetPanel isOpen>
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
      </SheetPanel>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  actions: { marginTop: spacing.sm, marginBottom: -spacing.md },
});

export default WelcomeSheet;
