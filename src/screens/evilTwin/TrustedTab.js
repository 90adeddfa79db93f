import ArticleRow from '../../components/ArticleRow';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import WatchObstacles from '../../components/WatchObstacles';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useGetTrustedNetworksQuery} from '../../store/evilTwinQueries';
import AlarmNotices from './AlarmNotices';
import NoTrustedNetworksState from './NoTrustedNetworksState';
import TrustedNetworkRow from './TrustedNetworkRow';
import {useAlarmHealth} from './useAlarmHealth';
import {useTrustFlow} from './useTrustFlow';

const TrustedTab = () => {
  const networksQuery = useGetTrustedNetworksQuery();
  const health = useAlarmHealth();
  const {modals, trustableLink, startTrusting} = useTrustFlow();

  const renderEmptyState = () => (
    <ScrollContent>
      <NoTrustedNetworksState
        trustableLink={trustableLink}
        onTrust={startTrusting}
      />
    </ScrollContent>
  );

  const renderNetworks = networks => (
    <CardList
      items={networks}
      renderRow={network => <TrustedNetworkRow network={network} />}
      header={
        <>
          <AlarmNotices />
          {health && networks.some(network => network.evilTwinAlarm) && (
            <WatchObstacles obstacles={health.obstacles} />
          )}
          <SectionHeader title="Evil-twin alarm" />
        </>
      }
      footer={
        <>
          {trustableLink && (
            <Button
              variant="secondary"
              icon="shield-plus-outline"
              label={`Trust ${formatSsid(trustableLink.ssid)}`}
              onPress={startTrusting}
            />
          )}
          <RowGroup>
            <ArticleRow articleId="evil_twin" title="What is an evil twin?" />
            <ArticleRow
              articleId="evil_twin_limits"
              title="What the alarm can’t see"
            />
          </RowGroup>
        </>
      }
    />
  );

  return (
    <>
      <QueryView query={networksQuery}>
        {networks =>
          networks.length === 0 ? renderEmptyState() : renderNetworks(networks)
        }
      </QueryView>
      {modals}
    </>
  );
};

export default TrustedTab;
