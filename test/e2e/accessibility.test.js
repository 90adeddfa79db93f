import {
  loadScreenStates,
  showScreenState,
} from '../../scripts/screenshots/screenStates';
import {runWithPage} from './runWithPage';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const findSeriousViolations = async (page, colorScheme) => {
  await page.emulateMedia({colorScheme});
  const {violations} = await page.evaluate(async () => {
    // The first frame delivers the media change, and the second shows its render.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    return window.axe.run(
      {exclude: '#simulated-status-bar'},
      {resultTypes: ['violations'], preload: false},
    );
  });
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .map(
      ({id, nodes: [node]}) =>
        `${colorScheme}, ${id}: ${node.failureSummary} ${node.html}`,
    );
};

it.concurrent.each(loadScreenStates())(
  '$name has no serious accessibility violation',
  state =>
    runWithPage(async page => {
      await showScreenState(page, state);
      await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});

      const violations = [
        ...(await findSeriousViolations(page, 'light')),
        ...(await findSeriousViolations(page, 'dark')),
      ];

      expect(violations).toEqual([]);
    }),
);
