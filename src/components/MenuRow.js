import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A labelled row with `children` at its right end. Without `onPress` it is not interactive. */
const MenuRow = ({
  label,
  icon,
  hasChevron = false,
  isDestructive = false,
  children,
  ...rowProps
}) => {
  const Container = rowProps.onPress ? Touchable : View;
  return (
    <Container {...rowProps} style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <AppText
        variant="rowLabel"
        color={isDestructive ? 'danger' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});

export default MenuRow;
