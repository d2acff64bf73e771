import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { spacing } from '../../styles/theme';
import { formatCount } from '../../utils/text';

const describeSkipped = (skippedCount) =>
  skippedCount === 1
    ? "1 title you haven't finished is left out, so its reviews stay hidden."
    : `${formatCount(skippedCount)} titles you haven't finished are left out, so their reviews stay hidden.`;

const PreviewSummary = ({ preview }) => {
  const totals = [
    { label: 'matched', color: 'success', count: preview.matchedManga.length },
    { label: 'to check', color: 'warning', count: preview.ambiguousTitles.length },
    { label: 'not found', color: 'textMuted', count: preview.unmatchedTitles.length },
  ];

  return (
    <View style={styles.summary}>
      <Card style={styles.totals}>
        {totals.map(({ label, color, count }) => (
          <View key={label} accessible aria-label={`${count} ${label}`} style={styles.total}>
            <AppText variant="screenTitle" color={color}>
              {formatCount(count)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </Card>
      {preview.skippedCount > 0 && (
        <Notice
          icon="eye-off-outline"
          color="textBody"
          message={describeSkipped(preview.skippedCount)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  total: { alignItems: 'center' },
});

export default PreviewSummary;
