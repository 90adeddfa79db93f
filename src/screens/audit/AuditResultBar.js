import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {selectResults, summarizeResults} from '../../domain/audit/auditResults';
import {RADIUS, SPACING} from '../../theme/metrics';
import {usePalette} from '../../theme/ThemeProvider';

// In drawing order.
const SEGMENT_COLORS = {
  pass: 'headerPass',
  warn: 'headerWarning',
  fail: 'headerDanger',
  unreadable: 'headerHighlight',
  manual: 'headerHighlight',
};

/** One segment per row, with the counts in words below. */
const AuditResultBar = ({results}) => {
  const palette = usePalette();

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {selectResults(results, Object.keys(SEGMENT_COLORS)).map(
          ({checkId, status}) => (
            <View
              key={checkId}
              style={[
                styles.segment,
                {backgroundColor: palette[SEGMENT_COLORS[status]]},
              ]}
            />
          ),
        )}
      </View>
      <AppText variant="secondary" color="onHeaderMuted">
        {summarizeResults(results)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  bar: {flexDirection: 'row', gap: SPACING.xs},
  segment: {flex: 1, height: SPACING.sm, borderRadius: RADIUS.pill},
});

export default AuditResultBar;
