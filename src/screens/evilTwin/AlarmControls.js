import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import WatchObstacles from '../../components/WatchObstacles';
import {describeAlarmStatus} from '../../domain/evilTwin/describeAlarmStatus';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useObstacleFix} from '../../hooks/useObstacleFix';
import {useCommand} from '../../store/useCommand';
import {useAlarmToggle} from './useAlarmToggle';

/** A network's alarm switch, its test, and what stands in the alarm's way. */
const AlarmControls = ({network, health}) => {
  const [permissionDialog, setAlarmEnabled] = useAlarmToggle(network.id);
  const [failureDialog, requestConfirmation] = useConfirmation();
  const [fixDialog, applyFix] = useObstacleFix();
  const isEnabled = network.evilTwinAlarm;
  const {icon, tone, status} = describeAlarmStatus(isEnabled, health);

  const [sendTestAlarm] = useCommand(async ({evilTwin}) => {
    const {obstacle} = await evilTwin.sendTestAlarm(network);
    if (!obstacle) {
      return;
    }
    const isFixRequested = await requestConfirmation({
      icon: obstacle.icon,
      title: 'The test alarm can’t reach you',
      message: `${obstacle.title}. ${obstacle.message}`,
      confirmLabel: 'Fix',
      cancelLabel: 'Not now',
    });
    if (isFixRequested) {
      await applyFix(obstacle.fix);
    }
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={icon}
          tone={tone}
          title="Evil-twin alarm"
          subtitle={status}
          value={isEnabled}
          onChange={setAlarmEnabled}
        />
        {isEnabled && (
          <ListRow
            icon="bell-check-outline"
            title="Send a test alarm"
            subtitle="Check that it reaches you"
            hasChevron
            onPress={sendTestAlarm}
          />
        )}
      </RowGroup>
      {isEnabled && health && <WatchObstacles obstacles={health.obstacles} />}
      {permissionDialog}
      {failureDialog}
      {fixDialog}
    </>
  );
};

export default AlarmControls;
