import {useWindowDimensions, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import RowGroup from '../../components/RowGroup';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {SPACING} from '../../theme/metrics';

// Below this width per unit of font scale, two addresses do not fit beside a label.
const MIN_THREE_COLUMN_WIDTH = 372;

const describeRow = ({label, expected, observed, isDifferent}) =>
  `${label}: trusted ${expected}, suspect ${observed}${isDifferent ? ', different' : ''}`;

/** Trusted and suspect values side by side. `rows` comes from `buildComparison`. */
const ComparisonTable = ({rows}) => {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const hasLabelColumn = width / fontScale >= MIN_THREE_COLUMN_WIDTH;

  const renderHeading = (icon, color, label) => (
    <View style={[styles.cell, styles.heading]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="secondaryStrong" color={color}>
        {label}
      </AppText>
    </View>
  );

  const renderCell = ({label, isMonospace}, value, isMarked) => (
    <View style={[styles.cell, isMarked && styles.markedCell]}>
      {!hasLabelColumn && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <AppText
        variant={isMarked ? 'secondaryStrong' : 'secondary'}
        color={isMarked ? 'severityHigh' : 'text'}
        isMonospace={isMonospace}
        style={isMonospace && styles.address}>
        {value}
      </AppText>
    </View>
  );

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {hasLabelColumn && <View style={styles.label} />}
        {renderHeading('shield-check', 'statusPass', 'Trusted')}
        {renderHeading('alert', 'severityHigh', 'Suspect')}
      </View>
      {rows.map(row => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={styles.row}>
          {hasLabelColumn && (
            <AppText variant="secondary" color="textMuted" style={styles.label}>
              {row.label}
            </AppText>
          )}
          {renderCell(row, row.expected, false)}
          {renderCell(row, row.observed, row.isDifferent)}
        </View>
      ))}
    </RowGroup>
  );
};

const useStyles = createThemedStyles(palette => ({
  row: {flexDirection: 'row'},
  label: {width: 68, paddingLeft: SPACING.lg, paddingVertical: 9},
  cell: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 9,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  markedCell: {backgroundColor: palette.severityHighTint},
  address: {fontSize: 12},
}));

export default ComparisonTable;
