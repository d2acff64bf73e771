import { StyleSheet, View } from 'react-native';
import { getTint, radii } from '../styles/theme';
import Icon from './Icon';

const DIAMETER = 40;

const IconCircle = ({ icon, color = 'accent' }) => (
  <View style={[styles.circle, { backgroundColor: getTint(color) }]}>
    <Icon name={icon} color={color} size="sm" />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconCircle;
