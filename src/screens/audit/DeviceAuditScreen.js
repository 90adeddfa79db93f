import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import LoadingState from '../../components/LoadingState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetLatestAuditQuery} from '../../store/auditQueries';
import {useCommand} from '../../store/useCommand';
import AuditChecklist from './AuditChecklist';
import AuditIntroduction from './AuditIntroduction';
import AuditSummary from './AuditSummary';
import {useAuditRefresh} from './useAuditRefresh';

const runAuditCommand = ({audit}) => audit.runAudit();

const DeviceAuditScreen = ({navigation}) => {
  const now = useNow();
  const auditQuery = useGetLatestAuditQuery();
  // Separate commands, so that only a pull shows the pull-to-refresh spinner.
  const [runFromButton, isButtonRunPending] = useCommand(runAuditCommand);
  const [runFromPull, isPullRunPending] = useCommand(runAuditCommand);
  const isAutomaticRunPending = useAuditRefresh();
  const isRunning =
    isButtonRunPending || isPullRunPending || isAutomaticRunPending;
  const hasAudit = Boolean(auditQuery.data);
  const isFirstRunPending = !hasAudit && isButtonRunPending;
  const idleLabel = hasAudit ? 'Run audit again' : 'Run audit';
  const historyAction = {
    icon: 'history',
    label: 'Past audits',
    onPress: () => navigation.navigate('AuditHistory'),
  };

  const renderAudit = audit => {
    if (audit === null) {
      return isFirstRunPending ? (
        <LoadingState message="Checking this phone…" />
      ) : (
        <AuditIntroduction />
      );
    }
    return (
      <ScrollContent isRefreshing={isPullRunPending} onRefresh={runFromPull}>
        <AuditSummary
          audit={audit}
          timeLabel={formatAge(audit.checkedAt, now)}
        />
        <AuditChecklist results={audit.results} />
      </ScrollContent>
    );
  };

  return (
    <Screen>
      <AppHeader
        title="Device Audit"
        actions={hasAudit ? [historyAction] : []}
      />
      <QueryView query={auditQuery}>{renderAudit}</QueryView>
      {auditQuery.isSuccess && !isFirstRunPending && (
        <ActionBar>
          <Button
            variant={hasAudit ? 'secondary' : 'primary'}
            icon={hasAudit ? 'refresh' : 'play'}
            label={isRunning ? 'Checking this phone…' : idleLabel}
            isLoading={isRunning}
            onPress={runFromButton}
          />
        </ActionBar>
      )}
    </Screen>
  );
};

export default DeviceAuditScreen;
