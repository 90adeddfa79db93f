import {screen} from '@testing-library/react-native';

import {buildAppleDevice} from '../../../dev/fakes/probes/deviceTemplates';
import {MINUTE_MS} from '../../../src/domain/time/units';
import {advanceTime, pressButton, runInApp} from '../../support/renderApp';
import {openMonitors, renderWithMonitor} from './monitorSteps';

describe('the Guardian timeline', () => {
  const openTimelineWithNewDevice = async () => {
    const {platform, services} = await renderWithMonitor('guardian');
    platform.probes.simulator.addDevice(
      buildAppleDevice('192.168.4.200', 'Guest phone', 'iPhone16,1'),
    );
    await runInApp(() => services.sweep.runSweep());
    // The banner repeats the entry's title until it closes.
    await advanceTime(MINUTE_MS / 2);
    await openMonitors();
    await pressButton(/^Timeline/);
  };

  it('opens the device of an entry', async () => {
    await openTimelineWithNewDevice();

    await pressButton(/^New device: Guest phone/);

    expect(
      screen.getByRole('heading', {name: 'Guest phone'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['one entry', /^Delete entry/, 'Delete'],
    ['all entries', 'Clear timeline', 'Clear'],
  ])(
    'deletes %s after confirmation',
    async (name, buttonName, confirmLabel) => {
      await openTimelineWithNewDevice();

      await pressButton(buttonName);
      await pressButton(confirmLabel);

      expect(screen.getByText('No changes so far')).toBeOnTheScreen();
    },
  );
});
