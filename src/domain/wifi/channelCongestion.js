const MIN_MEDIUM_NETWORK_COUNT = 3;
const MIN_HIGH_NETWORK_COUNT = 6;

const listChannels = (firstChannel, lastChannel, step) =>
  Array.from(
    {length: (lastChannel - firstChannel) / step + 1},
    (_, index) => firstChannel + index * step,
  );

// Routers must vacate the DFS channels when they detect radar.
const DFS_CHANNELS = [...listChannels(52, 64, 4), ...listChannels(100, 144, 4)];
const CHANNELS_5_GHZ = [
  ...listChannels(36, 48, 4),
  ...listChannels(149, 165, 4),
  ...DFS_CHANNELS,
];
// Phones discover 6 GHz networks on the preferred scanning channels.
const PREFERRED_CHANNELS_6_GHZ = listChannels(5, 229, 16);

// `recommendedChannels` is in order of preference.
const BAND_PLANS = new Map([
  [
    '2.4',
    {
      channels: listChannels(1, 13, 1),
      recommendedChannels: [1, 6, 11],
      overlapRange: 2,
    },
  ],
  [
    '5',
    {
      channels: CHANNELS_5_GHZ,
      recommendedChannels: CHANNELS_5_GHZ,
      overlapRange: 0,
    },
  ],
  [
    '6',
    {
      channels: PREFERRED_CHANNELS_6_GHZ,
      recommendedChannels: PREFERRED_CHANNELS_6_GHZ,
      overlapRange: 0,
    },
  ],
]);

export const CHARTED_BANDS = [...BAND_PLANS.keys()];

export const getCongestionLevel = networkCount => {
  if (networkCount >= MIN_HIGH_NETWORK_COUNT) {
    return 'high';
  }
  return networkCount >= MIN_MEDIUM_NETWORK_COUNT ? 'medium' : 'low';
};

// A scan can list one radio twice, for example with and without its name.
const countBssids = accessPoints =>
  new Set(accessPoints.map(({bssid}) => bssid)).size;

/**
 * @typedef {object} ChannelLoad
 * @property {number} channel
 * @property {object[]} directAccessPoints Those on the channel itself.
 * @property {object[]} overlappingAccessPoints On 2.4 GHz, those up to two channels away.
 * @property {number} directCount
 * @property {number} totalCount Direct and overlapping.
 * @property {'low' | 'medium' | 'high'} congestion
 */

/** @returns {ChannelLoad} */
export const calculateChannelLoad = (accessPoints, {band, channel}) => {
  const overlapRange = BAND_PLANS.get(band)?.overlapRange ?? 0;
  const rows = accessPoints.filter(
    row => row.band === band && Math.abs(row.channel - channel) <= overlapRange,
  );
  const directAccessPoints = rows.filter(row => row.channel === channel);
  const totalCount = countBssids(rows);
  return {
    channel,
    directAccessPoints,
    overlappingAccessPoints: rows.filter(row => row.channel !== channel),
    directCount: countBssids(directAccessPoints),
    totalCount,
    congestion: getCongestionLevel(totalCount),
  };
};

/** The load of each usual channel of `band` and of any other in use, in channel order. */
export const calculateBandLoads = (accessPoints, band) => {
  const usedChannels = accessPoints
    .filter(row => row.band === band)
    .map(row => row.channel);
  return [...new Set([...BAND_PLANS.get(band).channels, ...usedChannels])]
    .sort((first, second) => first - second)
    .map(channel => calculateChannelLoad(accessPoints, {band, channel}));
};

// A 5 GHz network usually spans the 80 MHz block around its main channel.
const FIRST_CHANNELS_OF_80_MHZ_BLOCKS = [165, 149, 132, 116, 100, 52, 36];
const getBlockStart = channel =>
  FIRST_CHANNELS_OF_80_MHZ_BLOCKS.find(firstChannel => channel >= firstChannel);

const isInterfering = (row, {band, channel}) =>
  band === '5'
    ? getBlockStart(row.channel) === getBlockStart(channel)
    : Math.abs(row.channel - channel) <= BAND_PLANS.get(band).overlapRange;

const rateChannel = (bandRows, {band, channel}) => ({
  channel,
  networkCount: calculateChannelLoad(bandRows, {band, channel}).totalCount,
  powerMilliwatts: bandRows
    .filter(row => isInterfering(row, {band, channel}))
    .reduce((sum, {rssi}) => sum + 10 ** (rssi / 10), 0),
});

/**
 * The recommended channel with the fewest networks; on a tie, with the faintest
 * interference. `ownAccessPoint` would move with its router, so it is not
 * counted, and its channel wins unless another has fewer networks.
 */
export const findQuietestChannel = (
  accessPoints,
  band,
  ownAccessPoint = null,
) => {
  const otherRows = accessPoints.filter(
    row => row.band === band && row.bssid !== ownAccessPoint?.bssid,
  );
  const [quietest] = BAND_PLANS.get(band)
    .recommendedChannels.map((channel, index) => ({
      index,
      ...rateChannel(otherRows, {band, channel}),
    }))
    .sort(
      (first, second) =>
        first.networkCount - second.networkCount ||
        first.powerMilliwatts - second.powerMilliwatts ||
        first.index - second.index,
    );
  const isOwnChannelAsQuiet =
    ownAccessPoint?.band === band &&
    rateChannel(otherRows, ownAccessPoint).networkCount <=
      quietest.networkCount;
  return isOwnChannelAsQuiet ? ownAccessPoint.channel : quietest.channel;
};
