import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import {getNetworkName} from '../../domain/network/networkNames';

const PortalIntroduction = ({link: {ssid, hasCaptivePortal}, notice}) => (
  <ScrollContent>
    {notice}
    <RowGroup>
      <ListRow
        icon={hasCaptivePortal ? 'wifi-alert' : 'wifi'}
        tone={hasCaptivePortal ? 'medium' : 'primary'}
        title={getNetworkName(ssid)}
        subtitle={hasCaptivePortal ? 'Wants you to sign in' : 'Connected'}
      />
    </RowGroup>
    <EmptyState
      icon="web-check"
      title="Check before you sign in"
      message="Café, hotel and airport Wi-Fi often starts with a sign-in page. Picket shows where it leads, what it asks for and if it’s encrypted."
    />
    <Footnote icon="information-outline">
      Picket requests the unused address 192.0.2.1. If your phone reports a
      sign-in page, it may also try example.com and the router.
    </Footnote>
  </ScrollContent>
);

export default PortalIntroduction;
