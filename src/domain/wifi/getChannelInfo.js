// IEEE 802.11 Annex E: frequency = baseMhz + channel × spacingMhz.
const CHANNEL_RANGES = [
  {band: '2.4', baseMhz: 2407, spacingMhz: 5, minChannel: 1, maxChannel: 13},
  {band: '2.4', baseMhz: 2414, spacingMhz: 5, minChannel: 14, maxChannel: 14},
  {band: '5', baseMhz: 5000, spacingMhz: 5, minChannel: 32, maxChannel: 177},
  {band: '6', baseMhz: 5925, spacingMhz: 5, minChannel: 2, maxChannel: 2},
  {band: '6', baseMhz: 5950, spacingMhz: 5, minChannel: 1, maxChannel: 233},
  {band: '60', baseMhz: 56160, spacingMhz: 2160, minChannel: 1, maxChannel: 6},
];

/** Returns the band in GHz and the channel; both are null for an unassigned frequency. */
export const getChannelInfo = frequencyMhz => {
  for (const range of CHANNEL_RANGES) {
    const channel = (frequencyMhz - range.baseMhz) / range.spacingMhz;
    if (
      Number.isInteger(channel) &&
      channel >= range.minChannel &&
      channel <= range.maxChannel
    ) {
      return {band: range.band, channel};
    }
  }
  return {band: null, channel: null};
};
