import {PROBLEM_OBSTACLES} from '../../domain/hosts/sweepObstacles';
import {useCommand} from '../../store/useCommand';
import {useShowBanner} from '../../store/useShowBanner';
import {useSweepConsent} from './useSweepConsent';

/** Returns a dialog element to render, and a handler that asks for consent and sweeps. */
export const useStartSweep = () => {
  const showBanner = useShowBanner();
  const [consentDialog, ensureSweepConsent] = useSweepConsent();

  const [startSweep] = useCommand(async ({sweep}) => {
    if (!(await ensureSweepConsent())) {
      return;
    }
    const {skippedChecks} = await sweep.runSweep();
    const obstacle = skippedChecks[0]?.obstacle;
    // The list shows every other obstacle, but by now it shows another network.
    if (obstacle === PROBLEM_OBSTACLES.network_changed) {
      showBanner({
        category: 'error',
        title: obstacle.title,
        body: obstacle.message,
      });
    }
  });

  return [consentDialog, startSweep];
};
