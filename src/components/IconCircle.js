import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii } from '../styles/theme';
import Icon from './Icon';

const DIAMETER = 40;

const IconCircle = ({ icon, color }) => (
  <View style={[styles.circle, color && { backgroundColor: getTint(color) }]}>
    <Icon name={icon} color={color ?? 'accent'} size="sm" />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
});

export default IconCircle;
