import {CAFE} from '../commonSteps';

const runGrade = async phone => {
  await phone.pressButton('Run grade');
  await phone.pressButton('Yes, sweep');
};

export const runGradeAndReturn = async phone => {
  await runGrade(phone);
  await phone.pressButton(/^Back$/);
};

const runSeveralGrades = async phone => {
  await runGrade(phone);
  await phone.waitForText('How the score adds up');
  await phone.runOnPhone(async ({platform, services}) => {
    for (const isDeviceSecure of [false, true]) {
      platform.deviceAudit.simulator.updateFacts({isDeviceSecure});
      await services.grades.runGrade();
    }
  });
};

export default [
  {name: 'first-run', query: CAFE, expectedText: 'No grade yet'},
  {
    name: 'no-hardware',
    query: {scenario: 'no-hardware'},
    expectedText: 'No Camera',
  },
  {
    name: 'location-explanation',
    query: {permissions: 'unanswered'},
    prepare: phone => phone.pressButton('Run grade'),
    expectedText: 'Allow location to see Wi-Fi',
  },
  {
    name: 'grading',
    query: CAFE,
    prepare: async phone => {
      await phone.runOnPhone(({services, latency}) => {
        const {runSweep} = services.sweep;
        services.sweep.runSweep = options => {
          latency.pauseAfter(1200);
          return runSweep(options);
        };
      });
      await runGrade(phone);
    },
    expectedText: /[1-9]\d* devices? so far/,
  },
  {
    name: 'graded',
    query: CAFE,
    prepare: runGradeAndReturn,
    expectedText: 'Mostly safe',
  },
  {
    name: 'at-risk',
    query: {scenario: 'office'},
    prepare: runGradeAndReturn,
    expectedText: 'At risk',
  },
  {
    name: 'partial',
    query: {scenario: 'airplane'},
    prepare: async phone => {
      await phone.pressButton('Run grade');
      await phone.pressButton(/^Back$/);
    },
    expectedText: 'This grade is partial',
  },
  {
    name: 'result',
    query: CAFE,
    prepare: runGrade,
    expectedText: 'How the score adds up',
  },
  {
    name: 'result-iphone',
    query: {scenario: 'iphone'},
    prepare: runGrade,
    expectedText: 'How the score adds up',
  },
  {
    name: 'result-partial',
    query: {scenario: 'denied'},
    prepare: runGrade,
    expectedText: /^Not checked$/,
  },
  {
    name: 'result-chart',
    query: CAFE,
    prepare: async phone => {
      await runSeveralGrades(phone);
      await phone.scrollToText('Latest');
    },
    expectedText: 'Earlier grades',
  },
  {
    name: 'history',
    query: CAFE,
    prepare: async phone => {
      await runSeveralGrades(phone);
      await phone.pressButton('See all');
    },
    expectedText: 'Current',
  },
];
