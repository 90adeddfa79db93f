import {SET_BREACH_SOURCE_LABEL} from '../../../dev/events/exposureEvents';

/** Returns a `prepare` function that opens Settings and presses each of `buttonNames`. */
const pressInSettings =
  (...buttonNames) =>
  async phone => {
    for (const name of [/^Settings$/, ...buttonNames]) {
      await phone.pressButton(name);
    }
  };

const openSettings = pressInSettings();
const openPrivacy = pressInSettings(/^Privacy/);
const openSources = pressInSettings(/^Data sources/);
const openSourceEditor = pressInSettings(/^Data sources/, /^Leaked passwords/);
const openLicenses = pressInSettings(/^About Picket/, /^Open-source licences/);
const eraseAllData = pressInSettings(/^Erase all data/, /^Erase$/);

const buildScrolledState = (name, openScreen, text) => ({
  name,
  prepare: async phone => {
    await openScreen(phone);
    await phone.scrollToText(text);
  },
  expectedText: text,
});

export default [
  {name: 'main', prepare: openSettings, expectedText: 'Notifications'},
  buildScrolledState('main-end', openSettings, 'Erase all data'),
  {
    name: 'alerts-off',
    prepare: async phone => {
      await openSettings(phone);
      await phone.pressByRole('switch', /^Alerts/);
    },
    expectedText: 'Checks still run',
  },
  {
    name: 'alerts-blocked',
    query: {scenario: 'denied'},
    prepare: openSettings,
    expectedText: 'Notifications are blocked',
  },
  {
    name: 'alerts-channel-blocked',
    prepare: async phone => {
      await phone.runOnPhone(({platform}) => {
        platform.notifications.isCategoryBlocked = async category =>
          category === 'guardian';
      });
      await openSettings(phone);
    },
    expectedText: 'Your phone blocks some alerts',
  },
  {name: 'theme', prepare: pressInSettings(/^Theme/), expectedText: 'Dark'},
  {
    name: 'retention',
    prepare: pressInSettings(/^Keep history/),
    expectedText: '180 days',
  },
  {
    name: 'retention-confirm',
    prepare: async phone => {
      await pressInSettings(/^Keep history/)(phone);
      await phone.pressByRole('radio', '30 days');
    },
    expectedText: 'Delete history older than 30 days?',
  },
  {name: 'sources-empty', prepare: openSources, expectedText: 'Not set'},
  {
    name: 'sources',
    prepare: async phone => {
      await phone.triggerEvent(SET_BREACH_SOURCE_LABEL);
      await phone.triggerEvent('Set the article source');
      await phone.runOnPhone(({services}) => services.library.updateArticles());
      await openSources(phone);
    },
    expectedText: 'Delete downloaded articles',
  },
  {
    name: 'source-editor',
    prepare: openSourceEditor,
    expectedText: 'Source address',
  },
  {
    name: 'source-invalid',
    prepare: async phone => {
      await openSourceEditor(phone);
      await phone.typeText('Source address', 'http://example.com/range');
      await phone.pressButton('Save');
    },
    expectedText: 'Use https://',
  },
  {
    name: 'privacy',
    prepare: openPrivacy,
    expectedText: 'Your records stay on this phone',
  },
  buildScrolledState('privacy-network', openPrivacy, '192.0.2.1'),
  buildScrolledState('privacy-stored', openPrivacy, 'cloud backups'),
  {
    name: 'about',
    prepare: pressInSettings(/^About Picket/),
    expectedText: 'Credits',
  },
  {name: 'licenses', prepare: openLicenses, expectedText: '@babel/runtime'},
  {
    name: 'licenses-no-match',
    prepare: async phone => {
      await openLicenses(phone);
      await phone.typeText('Search licences', 'xylophone');
    },
    expectedText: 'No matching software',
  },
  {
    name: 'license',
    prepare: async phone => {
      await openLicenses(phone);
      await phone.pressButton(/^@babel.runtime/);
    },
    expectedText: 'Permission is hereby granted',
  },
  {
    name: 'erase-confirm',
    prepare: pressInSettings(/^Erase all data/),
    expectedText: 'Erase all data?',
  },
  {
    name: 'erase-running',
    prepare: async phone => {
      await phone.runOnPhone(({platform}) => {
        platform.files.deletePath = () => new Promise(() => {});
      });
      await eraseAllData(phone);
    },
    expectedText: 'Erasing your data…',
  },
  {name: 'erase-done', prepare: eraseAllData, expectedText: 'All data erased'},
  {
    name: 'erase-failed',
    prepare: async phone => {
      await phone.runOnPhone(({platform}) => {
        platform.files.deletePath = () => Promise.reject(new Error('EIO'));
      });
      await eraseAllData(phone);
    },
    expectedText: 'Couldn’t erase everything',
  },
];
