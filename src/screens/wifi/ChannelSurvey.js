import {useState} from 'react';

import EmptyState from '../../components/EmptyState';
import FilterChips from '../../components/FilterChips';
import {formatBand} from '../../domain/wifi/wifiLabels';
import BandChannels from './BandChannels';
import {buildBandOptions} from './buildBandOptions';

/** A band picker above `BandChannels`. It starts on the band that the phone uses. */
const ChannelSurvey = ({
  accessPoints,
  ownAccessPoint,
  surveyId,
  listHeader,
}) => {
  const [selectedBand, setSelectedBand] = useState(null);
  const options = buildBandOptions(accessPoints);
  const {value: band, count} =
    options.find(
      ({value}) => value === (selectedBand ?? ownAccessPoint?.band),
    ) ??
    options.find(option => option.count > 0) ??
    options[0];

  return (
    <>
      <FilterChips
        label="Band"
        options={options}
        value={band}
        onChange={setSelectedBand}
      />
      {count > 0 ? (
        <BandChannels
          band={band}
          accessPoints={accessPoints}
          ownAccessPoint={ownAccessPoint}
          surveyId={surveyId}
          listHeader={listHeader}
        />
      ) : (
        <EmptyState
          icon="chart-bar"
          tone="neutral"
          title={`Nothing on ${formatBand(band)}`}
          message="No network in range uses this band, or this phone can’t receive it. Choose another band above."
        />
      )}
    </>
  );
};

export default ChannelSurvey;
