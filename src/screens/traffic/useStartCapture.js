import {useState} from 'react';

import {START_OBSTACLES} from '../../domain/traffic/trafficObstacles';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useCommand} from '../../store/useCommand';

const VPN_REPLACEMENT_PROMPT = {
  icon: 'key-alert-outline',
  title: 'Disconnect your other VPN?',
  message:
    'Android runs one VPN at a time. Picket’s doesn’t encrypt your traffic or hide your address, so you lose that protection until you switch your own back on.',
  confirmLabel: 'Disconnect and start',
  cancelLabel: 'Keep my VPN',
  isDestructive: true,
};

/** `obstacle` says why the last attempt did not start a capture. Render `dialog`. */
export const useStartCapture = () => {
  const [dialog, requestConfirmation] = useConfirmation();
  const [obstacle, setObstacle] = useState(null);

  const [startCapture, isStarting] = useCommand(async ({traffic, system}) => {
    const canStart =
      !(await traffic.isAnotherVpnActive()) ||
      (await requestConfirmation(VPN_REPLACEMENT_PROMPT));
    if (!canStart) {
      return;
    }
    // The capture runs without it, but Android then hides the notification with Stop.
    if ((await system.checkPermission('notifications')) === 'requestable') {
      await system.requestPermission('notifications');
    }
    const {state} = await traffic.startCapture();
    setObstacle(START_OBSTACLES[state] ?? null);
  });

  return {dialog, obstacle, isStarting, startCapture};
};
