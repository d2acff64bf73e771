import { StyleSheet, View } from 'react-native';
import { getIdentityColor } from '../../styles/coverArt';
import { colors, radii } from '../../styles/theme';
import { PLACEHOLDER_NAME } from '../../utils/text';
import AppText from '../AppText';
import Icon from '../Icon';

const Avatar = ({ nickname }) => {
  if (nickname === PLACEHOLDER_NAME) {
    return (
      <View style={styles.avatar}>
        <Icon name="incognito" color="textMuted" size="xs" />
      </View>
    );
  }

  const [initial] = nickname.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getIdentityColor(nickname) }]}>
      <AppText variant="badge" color="white" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});

export default Avatar;
