import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import Footnote from '../../components/Footnote';
import HeaderExtension from '../../components/HeaderExtension';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';

/** The prominent disclosure that Google Play requires before a VpnService starts. */
const ConsentExplainer = () => (
  <ScrollContent>
    <HeaderExtension>
      <AppText role="heading" variant="headline" color="onHeader">
        See where your apps connect
      </AppText>
      <AppText color="onHeaderMuted">
        Picket uses Android’s VPN service to list this phone’s connections and
        flag the unusual ones. The VPN has no server: it begins and ends on this
        phone.
      </AppText>
    </HeaderExtension>
    <RowGroup>
      <ListRow
        icon="format-list-bulleted"
        title="It records where apps connect"
        subtitle="The time, app, site name, address and port, also while Picket is closed."
      />
      <ListRow
        icon="cellphone-lock"
        title="The list stays on this phone"
        subtitle="It is never uploaded, sold or used for ads."
      />
      <ListRow
        icon="eye-off-outline"
        title="Your traffic is left alone"
        subtitle="Nothing is decrypted, blocked or changed, and no content is saved."
      />
      <ListRow
        icon="stop-circle-outline"
        title="You can stop at any time"
        subtitle="Here, or from Picket’s notification."
      />
    </RowGroup>
    <Footnote icon="information-outline">
      Android will ask you to allow the VPN and its notification. Calls and
      downloads may reconnect as it starts.
    </Footnote>
    <RowGroup>
      <ArticleRow articleId="traffic_monitor" />
    </RowGroup>
  </ScrollContent>
);

export default ConsentExplainer;
