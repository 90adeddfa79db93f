import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ObstacleState from '../../components/ObstacleState';
import {isIncompleteScan} from '../../domain/bluetooth/bluetoothLabels';
import {hasScanStarted} from '../../domain/bluetooth/scanLimits';
import {useObstacleFix} from '../../hooks/useObstacleFix';
import {useCheckPermissionQuery} from '../../store/systemQueries';

const INTRODUCTIONS = {
  ble: {
    icon: 'bluetooth',
    title: 'See what’s around you',
    message:
      'Many devices announce themselves all the time. See what they give away.',
  },
  classic: {
    icon: 'bluetooth-audio',
    title: 'See what’s open to pairing',
    message:
      'Speakers, cars and computers answer a Classic scan while they’re visible to everyone. It takes about 12 seconds.',
  },
};

const VISIBILITY_HINTS = {
  ble: 'A device shows up only while it’s switched on and announcing itself.',
  classic: 'A Classic device shows up only while it’s ready to pair.',
};

const NoDevicesState = ({scanner}) => {
  const {type, scan, obstacle, startScan} = scanner;
  const [dialog, applyFix] = useObstacleFix(startScan);
  const {data: permissionStatus, isLoading} =
    useCheckPermissionQuery('bluetooth');
  const needsPrompt =
    obstacle?.fix?.permission === 'bluetooth' &&
    permissionStatus === 'requestable';

  const renderState = () => {
    const introduction = {
      ...INTRODUCTIONS[type],
      actionLabel: 'Scan for devices',
    };
    const retryProps = {actionLabel: 'Scan again', onAction: startScan};
    if (needsPrompt) {
      return (
        <EmptyState {...introduction} onAction={() => applyFix(obstacle.fix)}>
          <AppText variant="secondary" color="textMuted" isCentered>
            {obstacle.message}
          </AppText>
        </EmptyState>
      );
    }
    if (obstacle) {
      return <ObstacleState obstacle={obstacle} onGranted={startScan} />;
    }
    if (!scan) {
      return <EmptyState {...introduction} onAction={startScan} />;
    }
    if (scan.problem) {
      return <EmptyState tone="medium" {...scan.problem} {...retryProps} />;
    }
    if (scan.status !== 'running') {
      return (
        <EmptyState
          icon="bluetooth"
          tone="neutral"
          title={
            isIncompleteScan(scan)
              ? 'Stopped before any device answered'
              : 'No devices found'
          }
          message={VISIBILITY_HINTS[type]}
          {...retryProps}
        />
      );
    }
    return hasScanStarted(scan) ? (
      <EmptyState
        icon="bluetooth-audio"
        title="Looking for devices"
        message={VISIBILITY_HINTS[type]}
      />
    ) : (
      <EmptyState
        icon="timer-sand"
        title="Android is limiting scans"
        message="It allows five every 30 seconds. This one will start by itself."
      />
    );
  };

  return (
    <>
      {!isLoading && renderState()}
      {dialog}
    </>
  );
};

export default NoDevicesState;
