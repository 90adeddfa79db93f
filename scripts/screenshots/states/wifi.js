import {
  CAFE,
  chainSteps,
  IPHONE,
  OFFICE,
  pressButton,
  pressRadio,
  scrollToText,
  triggerEvent,
} from '../commonSteps';

const openWifi = phone => phone.openTab('Wi-Fi');
const openChannels = phone => phone.openTab('Channels');
const openFindings = phone => phone.openTab('Findings');
const waitForSurvey = phone => phone.waitForText(/nearby · updated/);
const searchFor = text => async phone => {
  await phone.pressButton('Search networks');
  await phone.typeText('Name, address or maker', text);
};

const storeEarlierScans = phone =>
  phone.runOnPhone(async ({platform: {clock, wifi}}) => {
    const {now} = clock;
    for (let ageMinutes = 40; ageMinutes > 0; ageMinutes -= 4) {
      clock.now = () => now() - ageMinutes * 60000;
      await wifi.simulator.emitSystemScan();
    }
    clock.now = now;
  });

const waitForBannerToHide = phone =>
  phone.page.getByRole('button', {name: 'Scan again'}).click({trial: true});

const failScans = phone =>
  phone.runOnPhone(({platform}) =>
    platform.wifi.simulator.setScanError(new Error('exception')),
  );
const stallRadio = phone =>
  phone.runOnPhone(({platform}) =>
    platform.wifi.simulator.setUnresponsive(true),
  );
const removeAccessPoints = phone =>
  phone.runOnPhone(({platform}) => platform.wifi.simulator.setAccessPoints([]));
const pauseHardware = phone =>
  phone.runOnPhone(({latency}) => latency.pauseAfter(0));
const grantApproximateLocation = phone =>
  phone.runOnPhone(({platform}) =>
    platform.permissions.simulator.setStatus('location', 'approximate'),
  );

const TWIN_STEPS = [
  triggerEvent('Trust the connected network'),
  triggerEvent('Open twin appears'),
  openWifi,
  waitForBannerToHide,
];

const buildState = ({steps, ...state}) => ({
  ...state,
  prepare: chainSteps(...steps),
});

export default [
  {
    name: 'finding',
    query: CAFE,
    steps: [
      triggerEvent('Set the router to WEP'),
      openWifi,
      waitForSurvey,
      openFindings,
      pressButton(/broken encryption/),
    ],
    expectedText: '3c:84:6a:1f:20:b4',
  },
  {name: 'twin', query: CAFE, steps: TWIN_STEPS, expectedText: 'Possible twin'},
  {
    name: 'twin-channels',
    query: CAFE,
    steps: [...TWIN_STEPS, openChannels],
    expectedText: /1 rogue name/,
  },
  {
    name: 'twin-detail',
    query: CAFE,
    steps: [...TWIN_STEPS, pressButton(/Possible twin/)],
    expectedText: 'Address (BSSID)',
  },
  {name: 'networks', query: CAFE, steps: [openWifi], expectedText: /13 nearby/},
  {
    name: 'networks-office',
    query: OFFICE,
    steps: [openWifi],
    expectedText: /299 nearby/,
  },
  {
    name: 'sort',
    steps: [openWifi, pressButton('Sort networks')],
    expectedText: 'Weakest first',
  },
  {
    name: 'search',
    query: CAFE,
    steps: [openWifi, searchFor('tp-link')],
    expectedText: 'Bike Repair',
  },
  {
    name: 'no-match',
    steps: [openWifi, searchFor('xylophone')],
    expectedText: 'No matching networks',
  },
  {
    name: 'channels',
    query: CAFE,
    steps: [openWifi, openChannels],
    expectedText: 'Channel 11 is the quietest',
  },
  {
    name: 'channels-office',
    query: OFFICE,
    steps: [openWifi, openChannels],
    expectedText: /is the quietest/,
  },
  {
    name: 'channels-crowded',
    query: OFFICE,
    steps: [openWifi, openChannels, pressRadio(/^2.4 GHz/)],
    expectedText: /band is crowded/,
  },
  {
    name: 'channels-6ghz',
    query: CAFE,
    steps: [openWifi, openChannels, pressRadio(/^6 GHz/)],
    expectedText: 'Channel 37',
  },
  {
    name: 'channels-empty',
    steps: [openWifi, openChannels, pressRadio(/^6 GHz/)],
    expectedText: 'Nothing on 6 GHz',
  },
  {
    name: 'channel',
    query: CAFE,
    steps: [openWifi, openChannels, pressButton(/^Channel 1 /)],
    expectedText: 'Sharing it',
  },
  {
    name: 'detail',
    steps: [storeEarlierScans, openWifi, pressButton(/51:10:a1/)],
    expectedText: 'Strong encryption',
  },
  {
    name: 'detail-weak',
    query: CAFE,
    steps: [openWifi, pressButton(/Flat 2B/)],
    expectedText: 'Broken encryption',
  },
  {
    name: 'detail-long-name',
    query: OFFICE,
    steps: [openWifi, pressButton(/d4:10:02/), scrollToText('Capabilities')],
    expectedText: /Same name/,
  },
  {
    name: 'past-surveys',
    steps: [
      storeEarlierScans,
      triggerEvent('Go to the café'),
      openWifi,
      pressButton('History'),
    ],
    expectedText: /while on CafeNet/,
  },
  {
    name: 'past-survey',
    query: CAFE,
    steps: [openWifi, pressButton('History'), pressButton(/while on CafeNet/)],
    expectedText: 'All · 14',
  },
  {
    name: 'past-empty',
    steps: [
      openWifi,
      pressButton('History'),
      pressButton('Delete all surveys'),
      pressButton(/^Delete$/),
    ],
    expectedText: 'No past surveys',
  },
  {
    name: 'first-use',
    query: {permissions: 'requestable'},
    steps: [openWifi],
    expectedText: 'Check your Wi-Fi',
  },
  {
    name: 'scanning',
    steps: [pauseHardware, openWifi],
    expectedText: 'Looking for networks…',
  },
  {
    name: 'denied',
    query: {scenario: 'denied'},
    steps: [openWifi],
    expectedText: 'Open settings',
  },
  {
    name: 'approximate',
    steps: [grantApproximateLocation, openWifi],
    expectedText: 'Picket needs precise location',
  },
  {
    name: 'location-off',
    steps: [openWifi, waitForSurvey, triggerEvent('Turn location off')],
    expectedText: 'Location is off',
  },
  {
    name: 'off',
    query: {scenario: 'airplane'},
    steps: [openWifi],
    expectedText: 'Turn on Wi-Fi',
  },
  {
    name: 'off-banner',
    steps: [storeEarlierScans, triggerEvent('Turn Wi-Fi off'), openWifi],
    expectedText: /updated 4 min ago/,
  },
  {
    name: 'no-hardware',
    query: {scenario: 'no-hardware'},
    steps: [openWifi],
    expectedText: 'This device has no Wi-Fi',
  },
  {
    name: 'throttled',
    steps: [storeEarlierScans, triggerEvent('Throttle every scan'), openWifi],
    expectedText: 'Android is limiting scans',
  },
  {
    name: 'stale',
    steps: [storeEarlierScans, stallRadio, openWifi],
    expectedText: 'The last scan brought nothing new',
  },
  {
    name: 'no-results',
    steps: [removeAccessPoints, triggerEvent('Leave the network'), openWifi],
    expectedText: 'No networks found',
  },
  {
    name: 'error',
    steps: [failScans, openWifi],
    expectedText: 'The scan didn’t finish',
  },
  {
    name: 'iphone',
    query: IPHONE,
    steps: [openWifi],
    expectedText: 'Your connection',
  },
  {
    name: 'iphone-channels',
    query: IPHONE,
    steps: [openWifi, openChannels],
    expectedText: 'iPhone doesn’t list nearby Wi-Fi',
  },
  {
    name: 'iphone-disconnected',
    query: IPHONE,
    steps: [triggerEvent('Leave the network'), openWifi],
    expectedText: 'You’re not on Wi-Fi',
  },
].map(buildState);
