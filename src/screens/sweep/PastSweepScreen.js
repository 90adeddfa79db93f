import {View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {describeHostCount} from '../../domain/hosts/sweepLabels';
import {getNetworkName} from '../../domain/network/networkNames';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {useGetSweepDetailsQuery} from '../../store/hostQueries';
import {useCommand} from '../../store/useCommand';
import PastSweepContent from './PastSweepContent';

const PastSweepScreen = ({navigation, route}) => {
  const {scanId} = route.params;
  const now = useNow();
  const sweepQuery = useGetSweepDetailsQuery(scanId);
  const sweep = sweepQuery.data;

  const [shareHosts] = useCommand(({hosts}) =>
    hosts.shareHostsAsCsv(sweep.hosts),
  );
  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this sweep?',
      message: 'Your devices, their names and your findings stay.',
    },
    async ({sweepHistory}) => {
      await sweepHistory.deleteSweep(scanId);
      navigation.goBack();
    },
  );

  const actions = [
    sweep?.hosts.length > 0 && {
      icon: 'share-variant-outline',
      label: 'Share as CSV',
      onPress: shareHosts,
    },
    sweep && {
      icon: 'trash-can-outline',
      label: 'Delete sweep',
      onPress: confirmDelete,
    },
  ].filter(Boolean);

  return (
    <Screen>
      <AppHeader title="Past sweep" actions={actions}>
        {sweep && (
          <View>
            <AppText role="heading" variant="headline" color="onHeader">
              {describeHostCount(sweep)}
            </AppText>
            <AppText variant="secondary" color="onHeaderMuted">
              {getNetworkName(sweep.ssid)} ·{' '}
              {formatDateTime(sweep.startedAt, now)}
            </AppText>
          </View>
        )}
      </AppHeader>
      <QueryView query={sweepQuery} missingTitle="This sweep was deleted">
        {() => <PastSweepContent sweep={sweep} />}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default PastSweepScreen;
