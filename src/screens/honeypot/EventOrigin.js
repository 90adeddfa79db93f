import {useNavigation} from '@react-navigation/native';

import ArticleRow from '../../components/ArticleRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {describeFindingStatus} from '../../domain/findings/findingStatus';
import {getSourceIcon} from '../../domain/honeypot/honeypotSources';
import {getHostName} from '../../domain/hosts/hostLabels';
import {useGetConnectionQuery} from '../../store/wifiQueries';

/** Links an event to the device that sent it and to that device's finding. */
const EventOrigin = ({event}) => {
  const navigation = useNavigation();
  const {data: connection} = useGetConnectionQuery();
  const {host, finding} = event;

  const getDeviceProps = () => {
    if (host) {
      return {
        title: getHostName(host),
        subtitle: 'A sweep found it at this address',
        hasChevron: true,
        onPress: () => navigation.navigate('HostProfile', {hostId: host.id}),
      };
    }
    if (connection?.networkId === event.networkId) {
      return {
        title: 'Unknown device',
        subtitle: 'Sweep the network to identify it',
        hasChevron: true,
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'Network'}, {pop: true}),
      };
    }
    return {title: 'Unknown device', subtitle: 'No sweep found this address'};
  };

  return (
    <RowGroup>
      <ListRow
        icon={getSourceIcon(event)}
        tone="medium"
        {...getDeviceProps()}
      />
      {finding ? (
        <ListRow
          icon="alert-circle-outline"
          title="See the finding"
          subtitle={`${describeFindingStatus(finding)} · ${finding.summary}`}
          hasChevron
          onPress={() =>
            navigation.navigate('FindingDetail', {findingId: finding.id})
          }
        />
      ) : (
        <ArticleRow articleId="honeypot_hit" />
      )}
    </RowGroup>
  );
};

export default EventOrigin;
