import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

const IconBullet = ({ icon, title, children }) => (
  <View style={[styles.bullet, title && styles.titledBullet]}>
    <IconCircle icon={icon} />
    <View style={styles.text}>
      {title && <AppText variant="rowLabel">{title}</AppText>}
      <AppText variant={title ? 'bodySmall' : 'body'} color="textBody">
        {children}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titledBullet: { alignItems: 'flex-start', marginVertical: spacing.xs },
  text: { flex: 1, gap: spacing.xs / 2 },
});

export default IconBullet;
