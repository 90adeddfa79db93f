import {
  getSweepObstacle,
  SWEEP_OBSTACLES,
} from '../../domain/hosts/sweepObstacles';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useServices} from '../../store/RuntimeProvider';

/**
 * Returns a dialog element to render, and `ensureSweepConsent()`, which asks
 * before the first sweep of an untrusted network and remembers a yes. It
 * resolves with whether the current network can be swept.
 */
export const useSweepConsent = () => {
  const {sweep} = useServices();
  const [dialog, requestConfirmation] = useConfirmation();

  const ensureSweepConsent = async () => {
    const target = await sweep.getSweepTarget();
    const obstacle = getSweepObstacle(target);
    if (obstacle !== SWEEP_OBSTACLES.consentNeeded) {
      return obstacle === null;
    }
    const isAllowed = await requestConfirmation({
      icon: 'lan',
      title: `Are you allowed to scan ${escapeUntrustedText(target.link.ssid ?? 'this network')}?`,
      message:
        'A sweep contacts every device on the network and changes nothing. Go ahead only if the network is yours or its owner agrees.',
      confirmLabel: 'Yes, sweep',
      cancelLabel: 'Not now',
    });
    if (isAllowed) {
      await sweep.grantConsent(target.networkId);
    }
    return isAllowed;
  };

  return [dialog, ensureSweepConsent];
};
