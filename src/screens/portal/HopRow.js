import {describeTlsStatus} from '../../domain/portal/certificateProblems';
import {describeHop} from '../../domain/portal/portalLabels';
import AddressRow from './AddressRow';

const getIcon = ({statusCode, redirectType}) => {
  if (statusCode === null) {
    return 'minus-circle-outline';
  }
  return redirectType === null ? 'flag-checkered' : 'arrow-down';
};

const HopRow = ({hop}) =>
  hop.tls?.problems.length > 0 ? (
    <AddressRow
      url={hop.url}
      icon="lock-alert-outline"
      tone="high"
      subtitle={`${describeHop(hop)} · ${describeTlsStatus(hop.tls)}`}
    />
  ) : (
    <AddressRow
      url={hop.url}
      icon={getIcon(hop)}
      tone={hop.statusCode === null ? 'neutral' : 'primary'}
      subtitle={describeHop(hop)}
    />
  );

export default HopRow;
