import AppText from '../../components/AppText';
import HeaderChips from '../../components/HeaderChips';
import HeaderExtension from '../../components/HeaderExtension';
import {
  describeConnection,
  describeSuspect,
} from '../../domain/evilTwin/describeSuspect';
import {findConnectedSuspect} from '../../domain/evilTwin/suspects';
import {describeFindingStatus} from '../../domain/findings/findingStatus';
import {formatNumber} from '../../domain/text/numberFormat';

/** The alarm's answer in plain words. `link` is undefined until it has been read. */
const AlarmVerdict = ({finding, suspect, link, color}) => {
  const {headline, explanation, advice, assessment} = describeSuspect(
    suspect,
    finding.evidence.baseline.ssid,
    findConnectedSuspect([suspect], link) !== undefined,
  );
  const isResolved = finding.status === 'resolved';
  const resolvedText = finding.evidence.incident.isApproved
    ? 'You confirmed this as yours. Below is what Picket recorded.'
    : 'This alarm is closed. Below is what Picket recorded.';
  const suspectCount = finding.evidence.incident.suspects.length;
  const chips = [
    finding.status === 'open'
      ? {icon: 'alert', label: assessment}
      : {
          icon: isResolved ? 'check' : 'eye-off-outline',
          label: describeFindingStatus(finding),
        },
    !isResolved && link !== undefined && describeConnection(suspect, link),
    suspectCount > 1 && {
      icon: 'router-wireless',
      label: `One of ${formatNumber(suspectCount)} suspects`,
    },
  ];

  return (
    <HeaderExtension color={color}>
      <AppText role="heading" variant="headline" color="onHeader">
        {isResolved ? finding.title : headline}
      </AppText>
      <AppText color="onHeader">
        {isResolved ? resolvedText : `${explanation} ${advice}`}
      </AppText>
      <HeaderChips chips={chips.filter(Boolean)} color="headerShade" />
    </HeaderExtension>
  );
};

export default AlarmVerdict;
