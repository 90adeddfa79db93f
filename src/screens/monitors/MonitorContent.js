import {useState} from 'react';

import ArticleRow from '../../components/ArticleRow';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SwitchRow from '../../components/SwitchRow';
import {
  formatTimeUntil,
  getMonitorState,
  MONITOR_STATE_BADGES,
} from '../../domain/monitors/describeMonitor';
import {formatFrequency} from '../../domain/monitors/monitorInterval';
import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import DelayNotice from './DelayNotice';
import IntervalSheet from './IntervalSheet';
import MonitorOutcome from './MonitorOutcome';
import MonitorResultsRow from './MonitorResultsRow';
import {useMonitorToggle} from './useMonitorToggle';

const describeNextRun = (monitor, {now, isPaused}) => {
  if (!monitor.enabled) {
    return 'Not scheduled';
  }
  return isPaused
    ? 'When you resume'
    : `Due ${formatTimeUntil(monitor.nextRunAt, now)}`;
};

const MonitorContent = ({monitor, isPaused, onRetry}) => {
  const {type, intervalMin, enabled, lastRunAt} = monitor;
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const [permissionDialog, setEnabled] = useMonitorToggle(type);
  const state = getMonitorState(monitor, {now, isPaused});

  return (
    <ScrollContent>
      <MonitorOutcome monitor={monitor} onRetry={onRetry} />
      {!isPaused && <DelayNotice monitors={[monitor]} />}
      <RowGroup>
        <DetailRow label="Status" value={MONITOR_STATE_BADGES[state].label} />
        <DetailRow
          label="Last run"
          value={
            lastRunAt === null ? 'Not yet' : formatDateTime(lastRunAt, now)
          }
        />
        <DetailRow
          label="Next run"
          value={describeNextRun(monitor, {now, isPaused})}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon={MONITOR_TYPES[type].icon}
          tone={enabled ? 'primary' : 'neutral'}
          title="Run on a schedule"
          subtitle={MONITOR_TYPES[type].description}
          value={enabled}
          onChange={setEnabled}
        />
        <ListRow
          icon="timer-outline"
          title="How often"
          subtitle={formatFrequency(intervalMin)}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <RowGroup>
        <MonitorResultsRow type={type} />
        <ArticleRow articleId="monitors" />
      </RowGroup>
      {isEditing && (
        <IntervalSheet
          type={type}
          intervalMin={intervalMin}
          onClose={() => setIsEditing(false)}
        />
      )}
      {permissionDialog}
    </ScrollContent>
  );
};

export default MonitorContent;
