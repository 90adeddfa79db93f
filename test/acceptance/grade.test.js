import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '../support/renderApp';

// The café scenario has a risky camera (medium) and developer options on (low).
it('check 11: one high, one medium and one low finding give 62 and a D', async () => {
  const {platform} = await renderApp({scenarioId: 'cafe'});
  platform.deviceAudit.simulator.updateFacts({isDeviceSecure: false});

  await pressButton('Run grade');
  await pressButton('Yes, sweep');

  expect(screen.getAllByText(/^1 (high|medium|low) finding$/)).toHaveLength(3);
  expect(
    screen.getByRole('img', {name: 'Grade D, 62 out of 100'}),
  ).toBeOnTheScreen();
});
