import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

const IconBullet = ({ icon, children }) => (
  <View style={styles.bullet}>
    <IconCircle icon={icon} />
    <AppText color="textBody">{children}</AppText>
  </View>
);

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default IconBullet;
