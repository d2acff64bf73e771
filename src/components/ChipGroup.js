import { ScrollView, StyleSheet, View } from 'react-native';
import { TAB_ROLE } from '../constants/accessibility';
import { colors, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among `options`, each `{ value, label }`. */
const ChipGroup = ({ options, selectedValue, onSelect }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.group}
    contentContainerStyle={styles.content}
  >
    {options.map(({ value, label }) => {
      const isSelected = value === selectedValue;
      return (
        <Touchable
          key={value}
          role={TAB_ROLE}
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => onSelect(value)}
          style={styles.target}
        >
          <View style={[styles.chip, isSelected && styles.selectedChip]}>
            <AppText variant="captionStrong" color={isSelected ? 'background' : 'textBody'}>
              {label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
});

export default ChipGroup;
