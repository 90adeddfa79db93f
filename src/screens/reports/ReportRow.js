import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import DeleteButton from '../../components/DeleteButton';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {
  ALL_NETWORKS_LABEL,
  formatRange,
} from '../../domain/reports/reportLabels';
import {formatCount} from '../../domain/text/numberFormat';
import {formatDateTime} from '../../domain/time/timeFormat';

const ReportRow = ({report, now, onShare, onDelete}) => {
  const {networkName, createdAt, pageCount, isFileMissing} = report;

  return (
    <ListRow
      icon={isFileMissing ? 'file-alert-outline' : 'file-chart-outline'}
      tone={isFileMissing ? 'medium' : 'primary'}
      title={networkName ?? ALL_NETWORKS_LABEL}
      titleBadge={isFileMissing && <Badge tone="medium" label="File missing" />}
      subtitle={formatRange(report)}
      trailing={
        !isFileMissing && <Icon name="share-variant-outline" color="primary" />
      }
      accessibilityHint="Shares the report"
      onPress={onShare}
      control={<DeleteButton label="Delete report" onPress={onDelete} />}>
      <AppText variant="secondary" color="textMuted">
        {`${formatCount(pageCount, 'page')} · ${formatDateTime(createdAt, now)}`}
      </AppText>
    </ListRow>
  );
};

export default ReportRow;
