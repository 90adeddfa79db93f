import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetWatchStatusQuery} from '../../store/monitorQueries';
import {useCommand} from '../../store/useCommand';
import MonitorContent from './MonitorContent';

const MonitorDetailScreen = ({navigation, route}) => {
  const {type} = route.params;
  const statusQuery = useGetWatchStatusQuery();
  const watchStatus = statusQuery.data;
  const monitor =
    watchStatus &&
    (watchStatus.monitors.find(candidate => candidate.type === type) ?? null);
  const isRunning = monitor?.status === 'running';

  const [runMonitor] = useCommand(({monitors}) =>
    monitors.runMonitor(monitor.id),
  );
  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this monitor?',
      message:
        type === 'guardian'
          ? 'This switches Guardian off. Its timeline stays.'
          : 'The check no longer runs on its own. What it found stays.',
    },
    async ({monitors}) => {
      await monitors.deleteMonitor(monitor.id);
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete monitor',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title={MONITOR_TYPES[type].name}
        actions={monitor ? [deleteAction] : []}
      />
      <QueryView
        query={{...statusQuery, data: monitor}}
        missingTitle="This monitor was deleted">
        {() => (
          <MonitorContent
            monitor={monitor}
            isPaused={watchStatus.isPaused}
            onRetry={runMonitor}
          />
        )}
      </QueryView>
      {monitor && (
        <ActionBar>
          <Button
            icon="play"
            label={isRunning ? 'Running…' : 'Run now'}
            isLoading={isRunning}
            onPress={runMonitor}
          />
        </ActionBar>
      )}
      {deleteDialog}
    </Screen>
  );
};

export default MonitorDetailScreen;
