import {SET_BREACH_SOURCE_LABEL} from '../../../dev/events/exposureEvents';
import {
  BREACHED_EMAIL,
  BREACHED_PASSWORD,
} from '../../../dev/fakes/exposure/sampleBreaches';

const LONG_EMAIL = `accounts@${'regional-office-'.repeat(3)}mail.example.com`;

const openExposure = async phone => {
  await phone.openTab('Tools');
  await phone.pressButton(/^Exposure Check/);
};

const openWithSource = async phone => {
  await phone.triggerEvent(SET_BREACH_SOURCE_LABEL);
  await openExposure(phone);
};

const checkEmail = async (phone, email = BREACHED_EMAIL) => {
  await phone.typeText('E-mail address', email);
  await phone.pressButton('Check address');
};

const typePassword = async (phone, password) => {
  await phone.openTab('Password');
  await phone.typeText('Password to check', password);
};

const checkPassword = async (phone, password) => {
  await typePassword(phone, password);
  await phone.pressButton('Check password');
};

const closeResult = async phone => {
  await phone.waitForText(/^Result$/);
  await phone.pressButton(/^Back$/);
};

const openHistory = async phone => {
  await checkEmail(phone);
  await closeResult(phone);
  await checkEmail(phone, LONG_EMAIL);
  await closeResult(phone);
  await checkPassword(phone, BREACHED_PASSWORD);
  await closeResult(phone);
  await phone.pressButton('Past checks');
};

/** A state that `act(phone)` reaches once the source is set. */
const buildState = (name, expectedText, act) => ({
  name,
  expectedText,
  prepare: async phone => {
    await openWithSource(phone);
    await act(phone);
  },
});

const buildFaultState = (name, expectedText, eventLabel) =>
  buildState(name, expectedText, async phone => {
    await phone.triggerEvent(eventLabel);
    await checkEmail(phone);
  });

export default [
  {
    name: 'no-source',
    prepare: openExposure,
    expectedText: 'No breach source is set',
  },
  {
    name: 'offline',
    query: {scenario: 'airplane'},
    prepare: async phone => {
      await openExposure(phone);
      await checkEmail(phone);
    },
    expectedText: 'Not checked',
  },
  {name: 'email', prepare: openWithSource, expectedText: 'The whole address'},
  buildState('invalid-email', 'The @ is missing', phone =>
    checkEmail(phone, 'name.example.com'),
  ),
  buildState('checking', 'Checking…', async phone => {
    await phone.runOnPhone(({latency}) => latency.pauseAfter(0));
    await checkEmail(phone);
  }),
  buildState('common-password', 'This is a common password', phone =>
    typePassword(phone, 'sunshine'),
  ),
  buildFaultState('timeout', 'took too long', 'Let breach checks time out'),
  buildFaultState('rate-limited', 'Too many checks', 'Answer with 429'),
  buildFaultState('refused', 'refused the check', 'Answer with 500'),
  buildFaultState('portal-page', 'sign-in page', 'Answer with a sign-in page'),
  buildState('unreachable', 'Couldn’t reach the source', async phone => {
    await phone.runOnPhone(({services}) =>
      services.settings.updateSettings({
        emailSourceUrl: 'https://typo.example/',
      }),
    );
    await checkEmail(phone);
  }),
  buildState('email-found', 'Where it leaked', checkEmail),
  buildState('email-long-names', 'Where it leaked', async phone => {
    await phone.runOnPhone(
      ({platform}, email) =>
        platform.exposureSource.simulator.setBreaches(email, [
          {
            name: 'Example International Loyalty and Rewards Programme Partners',
            date: '2022-09-30',
            dataClasses: [
              'Dates of birth',
              'Emails',
              'Partial card numbers',
              'Passwords',
              'Purchases',
            ],
          },
        ]),
      LONG_EMAIL,
    );
    await checkEmail(phone, LONG_EMAIL);
  }),
  buildState('email-not-found', 'No known leak', phone =>
    checkEmail(phone, 'office@example.org'),
  ),
  buildState('password-found', 'Leaked 1,287 times', phone =>
    checkPassword(phone, BREACHED_PASSWORD),
  ),
  buildState('password-not-found', 'No known leak', phone =>
    checkPassword(phone, 'an unlisted passphrase'),
  ),
  buildState('password-not-found-common', 'still easy to guess', phone =>
    checkPassword(phone, 'sunshine'),
  ),
  buildState('history-empty', 'No past checks', phone =>
    phone.pressButton('Past checks'),
  ),
  buildState('history', 'Addresses are masked', openHistory),
  buildState('history-delete', 'Delete this result?', async phone => {
    await openHistory(phone);
    await phone.pressButton('Delete result');
  }),
];
