import {CAFE} from '../commonSteps';
import {runGradeAndReturn} from './home';

const openFindings = async phone => {
  await runGradeAndReturn(phone);
  await phone.openTab('Findings');
};

const openFinding = async phone => {
  await openFindings(phone);
  await phone.pressButton(/^Lobby camera is risky/);
};

const pressOnFinding = buttonName => async phone => {
  await openFinding(phone);
  await phone.pressButton(buttonName);
};

export default [
  {
    name: 'first-run',
    prepare: phone => phone.openTab('Findings'),
    expectedText: 'No findings yet',
  },
  {
    name: 'list',
    query: {scenario: 'office'},
    prepare: openFindings,
    expectedText: /^Medium \d+$/,
  },
  {
    name: 'none-ignored',
    prepare: async phone => {
      await phone.openTab('Findings');
      await phone.openTab('Ignored');
    },
    expectedText: 'Nothing ignored',
  },
  {
    name: 'detail',
    query: CAFE,
    prepare: openFinding,
    expectedText: 'Costs 10 points',
  },
  {
    name: 'resolved',
    query: CAFE,
    prepare: pressOnFinding('Mark resolved'),
    expectedText: 'Reopen',
  },
  {
    name: 'delete',
    query: CAFE,
    prepare: pressOnFinding('Delete finding'),
    expectedText: 'Delete this finding?',
  },
  {
    name: 'save-failed',
    query: CAFE,
    prepare: async phone => {
      await openFinding(phone);
      await phone.triggerEvent('Fill the storage');
      await phone.pressButton('Ignore');
    },
    expectedText: 'out of storage',
  },
];
