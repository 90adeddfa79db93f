import {screen} from '@testing-library/react-native';

import {
  checkEmail,
  checkPassword,
  openExposure,
} from '../support/exposureActions';
import {countRows} from '../support/readDisk';
import {renderApp} from '../support/renderApp';

it.each([
  ['an address', () => checkEmail('office@example.com')],
  ['a password', () => checkPassword('an unlisted passphrase')],
])(
  'check 10: in airplane mode, checking %s needs internet and saves nothing',
  async (_, runCheck) => {
    const {platform} = await renderApp({scenarioId: 'airplane'});
    await openExposure();

    await runCheck();

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByText(/^Not checked.*offline/)).toBeOnTheScreen();
    expect(await countRows(platform, 'exposureResults')).toBe(0);
  },
);
