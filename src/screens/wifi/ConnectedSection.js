import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import TrustNetworkAction from '../evilTwin/TrustNetworkAction';

/** `children` is the connected network's row. */
const ConnectedSection = ({children}) => (
  <>
    <SectionHeader title="Connected" />
    <RowGroup>{children}</RowGroup>
    <TrustNetworkAction />
  </>
);

export default ConnectedSection;
