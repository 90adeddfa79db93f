import {saveHosts} from '../../../src/storage/hosts/hostRepository';
import {createTestServices} from '../../support/createTestServices';

const DOWNSTAIRS_BSSID = '74:83:c2:51:10:a1';
const UPSTAIRS_BSSID = '74:83:c2:51:3e:70';

const PRINTER = {ip: '192.168.4.40', mdnsName: 'printer'};
const CAMERA = {ip: '192.168.4.41', mdnsName: 'camera'};

/** Stores each host on its own joined network, then roams between the two. */
const getHostsAfterMerge = async (firstHost, secondHost) => {
  const {platform, services} = await createTestServices();
  const {simulator} = platform.localNetwork;
  const getNetworkId = async () =>
    (await services.connection.getConnection()).networkId;
  const saveHost = async (id, host) =>
    saveHosts(platform.database, [
      {id, networkId: await getNetworkId(), lastSeen: 0, known: false, ...host},
    ]);

  await saveHost('first', firstHost);
  await simulator.disconnect();
  await simulator.connectTo(UPSTAIRS_BSSID);
  await saveHost('second', secondHost);
  await simulator.connectTo(DOWNSTAIRS_BSSID);
  return services.hosts.getNetworkHosts(await getNetworkId());
};

describe('a merge of two joined networks', () => {
  it('keeps the labelled hosts of both', async () => {
    const hosts = await getHostsAfterMerge(
      {...PRINTER, label: 'Printer'},
      {...CAMERA, label: 'Camera'},
    );

    expect(hosts.map(host => host.label).sort()).toEqual(['Camera', 'Printer']);
  });

  it('combines the annotations of a device that both know', async () => {
    const hosts = await getHostsAfterMerge(
      {...PRINTER, label: 'Laser', notes: 'Needs toner', known: true},
      {...PRINTER, label: 'Printer', notes: 'In the study'},
    );

    expect(hosts).toMatchObject([
      {
        known: true,
        label: 'Printer',
        notes: 'In the study\n\nAlso named “Laser”\n\nNeeds toner',
      },
    ]);
  });

  it('does not combine two devices that used one address', async () => {
    const hosts = await getHostsAfterMerge(PRINTER, {
      ...CAMERA,
      ip: PRINTER.ip,
    });

    expect(hosts).toHaveLength(2);
  });
});
