import {IPHONE, OFFICE} from '../commonSteps';

const openAudit = async phone => {
  await phone.openTab('Tools');
  await phone.pressButton(/^Device Audit/);
};

const runAudit = async phone => {
  await openAudit(phone);
  await phone.pressButton('Run audit');
  await phone.waitForText('Run audit again');
};

/** Returns a `prepare` function that runs the audit and presses `buttonNames` in order. */
const pressAfterAudit =
  (...buttonNames) =>
  async phone => {
    await runAudit(phone);
    for (const buttonName of buttonNames) {
      await phone.pressButton(buttonName);
    }
  };

const triggerAfterAudit = eventLabel => async phone => {
  await runAudit(phone);
  await phone.triggerEvent(eventLabel);
};

const openCameraApps = pressAfterAudit(/^App permissions/, /^Camera/);

export default [
  {
    name: 'first-use',
    prepare: openAudit,
    expectedText: 'How safe is this phone?',
  },
  {
    name: 'running',
    prepare: async phone => {
      await openAudit(phone);
      await phone.runOnPhone(({latency}) => latency.pauseAfter(0));
      await phone.pressButton('Run audit');
    },
    expectedText: 'Checking this phone…',
  },
  {
    name: 'storage-full',
    prepare: async phone => {
      await openAudit(phone);
      await phone.triggerEvent('Fill the storage');
      await phone.pressButton('Run audit');
    },
    expectedText: 'This phone is out of storage',
  },
  {name: 'one-problem', prepare: runAudit, expectedText: '1 thing to review'},
  {
    name: 'no-problems',
    prepare: triggerAfterAudit('Turn off developer options'),
    expectedText: 'No problems found',
  },
  {
    name: 'many-problems',
    query: OFFICE,
    prepare: triggerAfterAudit('Remove the screen lock'),
    expectedText: '10 things to review',
  },
  {
    name: 'android-17',
    prepare: triggerAfterAudit('Upgrade to Android 17'),
    expectedText: 'Android 17',
  },
  {
    name: 'iphone',
    query: IPHONE,
    prepare: runAudit,
    expectedText: 'Check manually',
  },
  {
    name: 'row-passed',
    prepare: pressAfterAudit(/^Screen lock/),
    expectedText: 'Your screen lock is set',
  },
  {
    name: 'row-failed',
    prepare: async phone => {
      await triggerAfterAudit('Remove the screen lock')(phone);
      await phone.pressButton(/^Screen lock.*Fail/);
    },
    expectedText: 'No screen lock',
  },
  {
    name: 'row-certificate',
    query: OFFICE,
    prepare: pressAfterAudit(/^Added certificates/),
    expectedText: 'Example Inspection CA',
  },
  {
    name: 'row-unreadable',
    query: OFFICE,
    prepare: pressAfterAudit(/^Wireless debugging/),
    expectedText: 'Picket couldn’t read this',
  },
  {
    name: 'row-backup',
    prepare: pressAfterAudit(/^Backup/),
    expectedText: 'Make sure backup is on',
  },
  {
    name: 'row-iphone',
    query: IPHONE,
    prepare: pressAfterAudit(/^Security updates/),
    expectedText: 'Make sure iOS is up to date',
  },
  {
    name: 'row-sideloaded',
    query: OFFICE,
    prepare: pressAfterAudit(/^Sideloaded apps/),
    expectedText: 'Remote Support',
  },
  {
    name: 'row-permissions',
    query: OFFICE,
    prepare: pressAfterAudit(/^App permissions/),
    expectedText: 'Apps by permission',
  },
  {
    name: 'row-hardware',
    query: {scenario: 'cafe'},
    prepare: pressAfterAudit(/^Hardware/),
    expectedText: 'Not available',
  },
  {
    name: 'apps',
    query: OFFICE,
    prepare: openCameraApps,
    expectedText: 'Remote Support',
  },
  {
    name: 'apps-no-match',
    prepare: async phone => {
      await openCameraApps(phone);
      await phone.typeText('Search apps', 'xylophone');
    },
    expectedText: 'No matching apps',
  },
  {
    name: 'history',
    prepare: async phone => {
      await runAudit(phone);
      await phone.triggerEvent('Turn off developer options');
      await phone.waitForText('No problems found');
      await phone.pressButton('Past audits');
    },
    expectedText: 'A new entry is added',
  },
  {
    name: 'history-entry',
    prepare: pressAfterAudit('Past audits', /^1 thing to review/),
    expectedText: /^Past audit$/,
  },
  {
    name: 'history-delete',
    prepare: pressAfterAudit('Past audits', 'Delete audit'),
    expectedText: 'Delete this audit?',
  },
  {
    name: 'history-empty',
    prepare: pressAfterAudit('Past audits', 'Delete audit', /^Delete$/),
    expectedText: 'No past audits',
  },
];
