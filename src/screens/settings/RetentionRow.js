import ListRow from '../../components/ListRow';
import {
  formatRetentionPeriod,
  RETENTION_DAY_OPTIONS,
} from '../../domain/settings/retentionPeriods';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';

const TITLE = 'Keep history for';

const buildConfirmation = days => ({
  icon: 'trash-can-outline',
  title: `Delete history older than ${formatRetentionPeriod(days)}?`,
  message:
    'Older scans, checks, connections and network visits are deleted now, and from then on every day. Findings, reports, trusted networks and devices you named stay.',
  confirmLabel: 'Delete',
  isDestructive: true,
});

const RetentionRow = ({retentionDays}) => {
  const [sheet, showOptions] = useOptionSheet();
  const [dialog, requestConfirmation] = useConfirmation();
  const [saveDays, isSaving] = useCommand(({retention}, days) =>
    retention.setRetentionDays(days),
  );

  const selectDays = async days => {
    if (
      days >= retentionDays ||
      (await requestConfirmation(buildConfirmation(days)))
    ) {
      await saveDays(days);
    }
  };
  const options = RETENTION_DAY_OPTIONS.map(days => ({
    label: formatRetentionPeriod(days),
    isSelected: days === retentionDays,
    onSelect: () => selectDays(days),
  }));

  return (
    <>
      <ListRow
        icon="history"
        title={TITLE}
        subtitle={formatRetentionPeriod(retentionDays)}
        hasChevron
        disabled={isSaving}
        onPress={() => showOptions({title: TITLE, options})}
      />
      {sheet}
      {dialog}
    </>
  );
};

export default RetentionRow;
