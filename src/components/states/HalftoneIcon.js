import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern } from 'react-native-svg';
import { colors, radii } from '../../styles/theme';
import Icon from '../Icon';

const DIAMETER = 96;

const HalftoneIcon = ({ name }) => {
  const patternId = useId();
  return (
    <View style={styles.circle}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.halftone}>
        <Defs>
          <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
            <Circle cx={2} cy={2} r={1.6} fill={colors.switchTrack} />
            <Circle cx={6} cy={6} r={1.6} fill={colors.switchTrack} />
          </Pattern>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill={`url(#${patternId})`} />
      </Svg>
      <Icon name={name} color="accent" size="xl" />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  halftone: { position: 'absolute' },
});

export default HalftoneIcon;
