import {
  calculateBandLoads,
  calculateChannelLoad,
  findQuietestChannel,
  getCongestionLevel,
} from '../../../src/domain/wifi/channelCongestion';

const buildRows = (band, channels) =>
  channels.map((channel, index) => ({
    bssid: `${band}-${index}`,
    band,
    channel,
    rssi: -70,
  }));

describe('congestion', () => {
  it.each([
    [0, 'low'],
    [2, 'low'],
    [3, 'medium'],
    [5, 'medium'],
    [6, 'high'],
  ])('rates %i networks as %s', (networkCount, expected) => {
    expect(getCongestionLevel(networkCount)).toBe(expected);
  });

  it('counts 2.4 GHz networks up to two channels away', () => {
    const rows = buildRows('2.4', [3, 4, 6, 8, 9]);

    expect(calculateChannelLoad(rows, {band: '2.4', channel: 6})).toMatchObject(
      {directCount: 1, totalCount: 3},
    );
  });

  it('counts no neighbouring channel on 5 GHz', () => {
    const rows = buildRows('5', [36, 38, 40]);

    expect(
      calculateChannelLoad(rows, {band: '5', channel: 36}).totalCount,
    ).toBe(1);
  });

  it('keeps equal channel numbers of different bands apart', () => {
    expect(
      calculateChannelLoad(buildRows('6', [1]), {band: '2.4', channel: 1})
        .totalCount,
    ).toBe(0);
  });

  it('counts a BSSID that is listed twice once', () => {
    const [row] = buildRows('2.4', [6]);

    expect(calculateChannelLoad([row, {...row}], row).totalCount).toBe(1);
  });

  it('charts an unusual channel that is in use', () => {
    expect(
      calculateBandLoads(buildRows('2.4', [14]), '2.4').at(-1).channel,
    ).toBe(14);
  });
});

describe('the quietest channel', () => {
  it('is 1, 6 or 11 on 2.4 GHz', () => {
    expect(findQuietestChannel(buildRows('2.4', [1, 1, 6, 6, 9]), '2.4')).toBe(
      11,
    );
  });

  it('has the weakest signals among equally busy channels', () => {
    const rows = [
      ...buildRows('2.4', [1, 11]),
      {bssid: 'faint', band: '2.4', channel: 6, rssi: -90},
    ];

    expect(findQuietestChannel(rows, '2.4')).toBe(6);
  });

  it('lies outside the 80 MHz block of a 5 GHz neighbour', () => {
    expect(findQuietestChannel(buildRows('5', [36]), '5')).toBe(149);
  });

  it('is the current one if only the connected router uses it', () => {
    const rows = buildRows('2.4', [6]);

    expect(findQuietestChannel(rows, '2.4', rows[0])).toBe(6);
  });
});
