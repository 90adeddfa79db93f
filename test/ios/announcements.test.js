import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import TextField from '../../src/components/TextField';
import {setLiveState} from '../../src/store/liveSlice';
import {renderApp, runInApp} from '../support/renderApp';

const getLastAnnouncement = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0];

it('announces a banner', async () => {
  const {store} = await renderApp();
  const banner = {category: 'guardian', title: 'New device', body: 'Printer'};

  await runInApp(() =>
    store.dispatch(setLiveState({topic: 'banner', state: banner})),
  );

  expect(getLastAnnouncement()).toBe('New device. Printer');
});

it('announces the error of a text field', () => {
  render(<TextField label="Port" error="Enter a number." />);

  expect(getLastAnnouncement()).toBe('Enter a number.');
});
