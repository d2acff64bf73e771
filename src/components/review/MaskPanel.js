import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import HalftonePanel from '../HalftonePanel';
import Icon from '../Icon';

/** Takes the place of a review's text. It looks the same for every review. */
const MaskPanel = ({ message, icon = 'eye-off-outline', iconColor = 'textMuted', children }) => (
  <HalftonePanel>
    <View style={styles.message}>
      <Icon name={icon} color={iconColor} size="sm" />
      <AppText variant="captionStrong" color="textBody">
        {message}
      </AppText>
    </View>
    {children}
  </HalftonePanel>
);

const styles = StyleSheet.create({
  message: {
    flex: 1,
    minWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

export default MaskPanel;
