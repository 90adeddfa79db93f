import DetailRow from '../../components/DetailRow';
import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {getServiceName, PROBED_PORTS} from '../../domain/sweep/probedPorts';

const HostPorts = ({host}) => (
  <>
    {host.openPorts.length > 0 && (
      <>
        <SectionHeader title="Open ports" />
        <RowGroup>
          {host.openPorts.map(port => (
            <DetailRow
              key={port}
              label={`Port ${port}`}
              value={getServiceName(port)}
            />
          ))}
        </RowGroup>
      </>
    )}
    <Footnote icon="information-outline">
      Picket checks {PROBED_PORTS.length} common TCP ports. Others may be open
      too.
    </Footnote>
  </>
);

export default HostPorts;
