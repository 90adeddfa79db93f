import AppText from '../../components/AppText';
import HeaderChips from '../../components/HeaderChips';
import HeaderExtension from '../../components/HeaderExtension';
import Monospace from '../../components/Monospace';
import {
  countListeningDecoys,
  summarizeDecoys,
} from '../../domain/honeypot/decoyStatus';
import {BACKGROUND_OBSTACLES} from '../../domain/monitors/backgroundObstacles';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import {useServices} from '../../store/RuntimeProvider';

const BACKGROUND_CHIP = {icon: 'sync', label: 'Also while Picket is closed'};
const FOREGROUND_CHIP = {icon: 'cellphone', label: 'Only while Picket is open'};

const describeIdleDecoys = decoys =>
  decoys.length === 0
    ? 'A decoy is an open port that nothing should use. If a device tries it, Picket tells you which one.'
    : 'A device that probes this phone now goes unnoticed.';

const HoneypotSummary = ({status}) => {
  const {system} = useServices();
  const {decoys, ip, ssid, obstacles} = status;
  const isForegroundOnly =
    system.os === 'ios' ||
    obstacles.some(
      ({code}) => code === BACKGROUND_OBSTACLES.serviceStopped.code,
    );

  return (
    <HeaderExtension>
      <AppText role="heading" variant="headline" color="onHeader">
        {decoys.length === 0
          ? 'Catch network scanners'
          : summarizeDecoys(decoys).title}
      </AppText>
      {countListeningDecoys(decoys) > 0 ? (
        <>
          <AppText color="onHeaderMuted">
            Reachable at <Monospace>{ip}</Monospace> on{' '}
            {ssid === null ? 'this Wi-Fi' : escapeUntrustedText(ssid)}
          </AppText>
          <HeaderChips
            chips={[isForegroundOnly ? FOREGROUND_CHIP : BACKGROUND_CHIP]}
          />
        </>
      ) : (
        <AppText color="onHeaderMuted">{describeIdleDecoys(decoys)}</AppText>
      )}
    </HeaderExtension>
  );
};

export default HoneypotSummary;
