import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { colors, iconSizes } from '../styles/theme';

const Icon = ({ name, color = 'textPrimary', size = 'md' }) => (
  <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={iconSizes[size]} />
);

export default Icon;
