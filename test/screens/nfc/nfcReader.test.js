import {screen} from '@testing-library/react-native';

import {buildTag, buildWifiRecord} from '../../../dev/fakes/nfc/ndefRecords';
import {SAMPLE_TAGS} from '../../../dev/fakes/nfc/sampleTags';
import {pressButton, runInApp} from '../../support/renderApp';
import {openNfcReader} from '../../support/scannerScreens';

it('shows the type, UID, records and raw hex of a tag', async () => {
  const {tapTag} = await openNfcReader();

  await tapTag(SAMPLE_TAGS.link);

  expect(screen.getByText('NFC Forum Type 2')).toBeOnTheScreen();
  expect(screen.getByText('04:a2:5b:1a:c8:6e:80')).toBeOnTheScreen();
  expect(
    screen.getByText('https://menu.example.com/table/4'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^d1 01 21 55 00 68/)).toBeOnTheScreen();
});

it.each([
  ['poster', 'This link is not https'],
  ['binary', '1 record not checked'],
  ['empty', 'This tag is empty'],
  ['bankCard', 'No readable records'],
  ['damaged', 'This tag’s data is cut short'],
])('explains the %s tag with "%s"', async (sampleName, expectedText) => {
  const {tapTag} = await openNfcReader();

  await tapTag(SAMPLE_TAGS[sampleName]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Open', ['https://menu.example.com/table/4']],
  ['Cancel', []],
])(
  'answering "%s" to the confirmation opens %j',
  async (answer, expectedUrls) => {
    const {tapTag, getRequestValues} = await openNfcReader();
    await tapTag(SAMPLE_TAGS.link);

    await pressButton('Open');
    await pressButton(answer);

    expect(getRequestValues('openUrl')).toEqual(expectedUrls);
  },
);

it('replaces the previous result when a tag is lost', async () => {
  const {tapTag, reader} = await openNfcReader();
  await tapTag(SAMPLE_TAGS.link);

  await runInApp(() => reader.failRead('lost'));

  expect(screen.getByText('The tag moved away too soon')).toBeOnTheScreen();
});

it('stays in reader mode under the history screen', async () => {
  const {reader} = await openNfcReader();

  await pressButton('Past tags');

  expect(reader.isReading()).toBe(true);
});

it('leaves reader mode when the screen closes', async () => {
  const {reader} = await openNfcReader();

  await pressButton('Back');

  expect(reader.isReading()).toBe(false);
});

it('offers NFC settings while NFC is off', async () => {
  const {reader, getRequestValues} = await openNfcReader();
  await runInApp(() => reader.setEnabled(false));

  await pressButton('Turn on NFC');

  expect(getRequestValues('openSettingsPage')).toEqual(['nfc']);
});

it('resumes reading when NFC is turned on again', async () => {
  const {reader} = await openNfcReader();
  await runInApp(() => reader.setEnabled(false));

  await runInApp(() => reader.setEnabled(true));

  expect(reader.isReading()).toBe(true);
});

it('shows a past Wi-Fi tag with its password masked', async () => {
  const {tapTag} = await openNfcReader();
  await tapTag(SAMPLE_TAGS.wifi);

  await pressButton('Past tags');
  await pressButton(/CafeNet/);

  expect(screen.getByText('********')).toBeOnTheScreen();
});

describe('on an iPhone', () => {
  it('shows no system sheet until the user starts a scan', async () => {
    const {reader} = await openNfcReader({scenarioId: 'iphone'});

    expect(reader.isReading()).toBe(false);
  });

  it('starts a new session for the next tag', async () => {
    const {reader, tapTag} = await openNfcReader({scenarioId: 'iphone'});
    await pressButton('Scan a tag');
    await tapTag(SAMPLE_TAGS.text);

    await pressButton('Scan another');

    expect(reader.isReading()).toBe(true);
  });

  it('reports a session that fails to start', async () => {
    const {reader} = await openNfcReader({scenarioId: 'iphone'});
    reader.setStartError(new Error('system busy'));

    await pressButton('Scan a tag');

    expect(screen.getByText('The NFC reader didn’t respond')).toBeOnTheScreen();
  });
});

it('keeps a Wi-Fi password out of the store', async () => {
  const {tapTag, store} = await openNfcReader();
  await tapTag(buildTag([buildWifiRecord('Net', 's3cr3t')]));

  await pressButton('Past tags');

  expect(JSON.stringify(store.getState())).not.toContain('s3cr3t');
});
