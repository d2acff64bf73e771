import { Image, StyleSheet, View } from 'react-native';
import halftoneImage from '../../assets/images/header-halftone.png';
import Gradient from '../../components/Gradient';
import { getIdentityColor } from '../../styles/coverArt';
import { colors } from '../../styles/theme';

const HeaderBackground = ({ title }) => (
  <View style={styles.background}>
    <Gradient colors={[getIdentityColor(title), colors.background]} direction="vertical" />
    <Image source={halftoneImage} style={styles.halftone} />
  </View>
);

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, width: '100%', height: 300, opacity: 0.85 },
  halftone: { width: '100%', height: '100%' },
});

export default HeaderBackground;
