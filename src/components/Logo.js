import { Image, StyleSheet } from 'react-native';
import logoImage from '../assets/images/logo.png';

const Logo = () => <Image source={logoImage} style={styles.logo} />;

const styles = StyleSheet.create({
  logo: { width: 76, height: 76, alignSelf: 'center' },
});

export default Logo;
