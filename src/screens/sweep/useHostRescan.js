import {SWEEP_OBSTACLES} from '../../domain/hosts/sweepObstacles';
import {useCommand} from '../../store/useCommand';
import {useShowBanner} from '../../store/useShowBanner';
import {useSweepConsent} from './useSweepConsent';

const RESULT_BANNERS = {
  updated: {category: 'confirmation', title: 'Device rescanned'},
  silent: {
    category: 'error',
    title: 'The device didn’t answer',
    body: 'It may be asleep, or have a new address. A full sweep would find it there.',
  },
  replaced: {
    category: 'error',
    title: 'Another device has this address now',
    body: 'Sweep the network to see where this one went.',
  },
  cancelled: null,
};

const getResultBanner = ({status, obstacle}) =>
  status === 'skipped'
    ? {category: 'error', title: obstacle.title, body: obstacle.message}
    : RESULT_BANNERS[status];

/** Rescans `host` and shows the result as a banner. */
export const useHostRescan = host => {
  const showBanner = useShowBanner();
  const [consentDialog, ensureSweepConsent] = useSweepConsent();

  const [rescanHost, isRescanning] = useCommand(async ({sweep}) => {
    let result = await sweep.rescanHost(host);
    if (result.obstacle === SWEEP_OBSTACLES.consentNeeded) {
      if (!(await ensureSweepConsent())) {
        return;
      }
      result = await sweep.rescanHost(host);
    }
    showBanner(getResultBanner(result));
  });

  return {consentDialog, rescanHost, isRescanning};
};
