import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import Card from '../../components/Card';
import RowGroup from '../../components/RowGroup';
import {
  calculateBandLoads,
  findQuietestChannel,
} from '../../domain/wifi/channelCongestion';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useAccessPointMarks} from '../evilTwin/useAccessPointMarks';
import ChannelChart from './ChannelChart';
import ChannelRow from './ChannelRow';
import QuietestChannelNotice from './QuietestChannelNotice';

/** The chart, the advice and the channels in use, for a `band` that has networks. */
const BandChannels = ({
  band,
  accessPoints,
  ownAccessPoint,
  surveyId,
  listHeader,
}) => {
  const navigation = useNavigation();
  const getMark = useAccessPointMarks();

  const getSuspectNames = ({directAccessPoints}) => {
    const suspects = directAccessPoints.filter(
      row => getMark(row) === 'suspect',
    );
    return [...new Set(suspects.map(({ssid}) => formatSsid(ssid)))];
  };
  const loads = calculateBandLoads(accessPoints, band).map(load => ({
    ...load,
    isOwn: load.directAccessPoints.includes(ownAccessPoint),
    suspectNames: getSuspectNames(load),
  }));
  const ownLoad = loads.find(load => load.isOwn);
  const otherUsedLoads = loads
    .filter(load => !load.isOwn && load.directCount > 0)
    .sort(
      (first, second) =>
        second.suspectNames.length - first.suspectNames.length ||
        first.channel - second.channel,
    );
  const quietestChannel = findQuietestChannel(
    accessPoints,
    band,
    ownAccessPoint,
  );

  const renderRow = load => (
    <ChannelRow
      key={load.channel}
      load={load}
      onPress={() =>
        navigation.navigate('WifiChannel', {
          band,
          channel: load.channel,
          surveyId,
        })
      }
    />
  );

  return (
    <>
      <Card>
        <View>
          <AppText variant="bodyStrong">Networks per channel</AppText>
          <AppText variant="secondary" color="textMuted">
            {band === '2.4'
              ? 'Solid: on the channel. Pale: overlapping it.'
              : 'Each is counted on its main channel.'}
          </AppText>
        </View>
        <ChannelChart loads={loads} />
      </Card>
      <QuietestChannelNotice
        quietestLoad={loads.find(load => load.channel === quietestChannel)}
        ownLoad={ownLoad}
      />
      {listHeader}
      <RowGroup>
        {ownLoad && renderRow(ownLoad)}
        {otherUsedLoads.map(renderRow)}
      </RowGroup>
      <RowGroup>
        <ArticleRow articleId="wifi_congestion" />
      </RowGroup>
    </>
  );
};

export default BandChannels;
