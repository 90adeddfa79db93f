import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time/units';
import {
  CLIENT_IP,
  createHoneypotPhone,
  DECOY_PORT,
} from '../../support/createHoneypotPhone';

const OTHER_IP = '192.168.4.251';

const createProbedPhone = async () => {
  const phone = await createHoneypotPhone({ports: [DECOY_PORT, 9000]});
  await phone.connectClient();
  phone.platform.clock.advanceBy(MINUTE_MS);
  return phone;
};

const connectBursts = async (phone, {remoteIp, burstCount}) => {
  for (let index = 0; index < burstCount; index++) {
    await phone.connectClient({remoteIp, count: 16});
  }
};

const fillStorage = phone => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.platform.database.simulator.limitWrites(0);
};

describe('log', () => {
  it.each(['home', 'iphone'])(
    'stores a connection that sends nothing in the %s scenario',
    async scenarioId => {
      const phone = await createHoneypotPhone({scenarioId});

      await phone.connectClient();

      expect(await phone.getEvents()).toMatchObject([
        {
          remoteIp: CLIENT_IP,
          port: DECOY_PORT,
          at: phone.platform.clock.now(),
          preview: '',
        },
      ]);
    },
  );

  it('adds bytes that arrive later to the same event', async () => {
    const phone = await createHoneypotPhone();
    const connectionId = await phone.connectClient();

    await phone.listener.sendPayload(connectionId, 'root');

    expect(await phone.getEvents()).toMatchObject([{preview: '726f6f74'}]);
  });

  it('ignores a connection from the phone itself', async () => {
    const phone = await createHoneypotPhone();

    await phone.connectClient({remoteIp: '192.168.4.105'});

    expect(await phone.getEvents()).toEqual([]);
  });

  it('trims a flooding source without losing another source', async () => {
    const phone = await createProbedPhone();

    await connectBursts(phone, {remoteIp: OTHER_IP, burstCount: 20});

    expect((await phone.getEvents()).map(({remoteIp}) => remoteIp)).toEqual([
      ...Array(200).fill(OTHER_IP),
      CLIENT_IP,
    ]);
  });

  it('keeps the new event of a full source after the clock is set back', async () => {
    const phone = await createHoneypotPhone();
    await connectBursts(phone, {remoteIp: CLIENT_IP, burstCount: 13});
    phone.platform.clock.advanceBy(-HOUR_MS);

    const eventId = await phone.connectClient();

    expect(await phone.honeypot.getEvent(eventId)).toMatchObject({id: eventId});
  });

  it('names the network of an event that arrived while the OS hid it', async () => {
    const phone = await createHoneypotPhone();
    const network = phone.platform.localNetwork.simulator;
    const {ssid, bssid} = network.getLink();
    await network.updateLink({linkId: 'rejoined', ssid: null, bssid: null});
    await phone.connectClient();

    await network.updateLink({ssid, bssid});

    expect(await phone.getEvents()).toMatchObject([{network: {ssid}}]);
  });

  it('keeps at most 5,000 events', async () => {
    const phone = await createHoneypotPhone();

    for (let index = 0; index < 27; index++) {
      await connectBursts(phone, {
        remoteIp: `192.0.2.${index}`,
        burstCount: 12,
      });
    }

    expect(await phone.getEvents()).toHaveLength(5000);
  });

  it('keeps the events of a deleted decoy', async () => {
    const phone = await createProbedPhone();

    await phone.honeypot.deleteDecoy((await phone.getFirstDecoy()).id);

    expect(await phone.getEvents()).toMatchObject([{port: DECOY_PORT}]);
  });

  it('purges only events before the cutoff time', async () => {
    const phone = await createProbedPhone();
    await phone.connectClient({remoteIp: OTHER_IP});

    await phone.honeypot.purgeRecordsBefore(phone.platform.clock.now());

    expect(await phone.getEvents()).toMatchObject([{remoteIp: OTHER_IP}]);
  });

  it('discards queued connections when all data is erased', async () => {
    const phone = await createHoneypotPhone();
    jest
      .spyOn(phone.platform.monitorRuntime.simulator, 'deliverEvent')
      .mockResolvedValueOnce();
    await phone.connectClient();

    await phone.services.erasure.eraseAllData();
    await phone.honeypot.drainConnections();

    expect(await phone.getEvents()).toEqual([]);
  });

  it('stores every connection once a full disk has space again', async () => {
    const phone = await createHoneypotPhone();
    fillStorage(phone);
    await phone.connectClient();
    await phone.connectClient();
    phone.platform.database.simulator.limitWrites(Infinity);

    await phone.honeypot.syncListeners();

    expect(await phone.getFindings()).toMatchObject([
      {summary: '2 connections · port 8081'},
    ]);
  });
});

describe('findings', () => {
  it('groups the connections of one address', async () => {
    const phone = await createProbedPhone();

    await phone.connectClient({port: 9000, count: 9999});

    expect(await phone.getFindings()).toMatchObject([
      {severity: 'medium', summary: '10,000 connections · ports 8081, 9000'},
    ]);
  });

  it('separates the same address on two networks', async () => {
    const phone = await createProbedPhone();
    await phone.platform.localNetwork.simulator.joinSite('cafe');

    await phone.connectClient();

    expect(await phone.getFindings()).toMatchObject([
      {kind: 'honeypot_hit'},
      {kind: 'honeypot_hit'},
    ]);
  });
});

describe('notifications', () => {
  it('raises one for each source', async () => {
    const phone = await createProbedPhone();

    await connectBursts(phone, {remoteIp: CLIENT_IP, burstCount: 3});
    await connectBursts(phone, {remoteIp: OTHER_IP, burstCount: 3});

    expect(phone.getNotifications()).toHaveLength(2);
  });

  it('raises another when a source returns after an hour', async () => {
    const phone = await createProbedPhone();
    phone.platform.clock.advanceBy(HOUR_MS);

    await phone.connectClient();

    expect(phone.getNotifications()).toHaveLength(2);
  });

  it.each([
    ['resolved', DECOY_PORT, 2],
    ['ignored', DECOY_PORT, 1],
    ['ignored', 9000, 2],
  ])(
    'after a finding is %s, port %d brings the total to %d',
    async (status, port, expectedCount) => {
      const phone = await createProbedPhone();
      const [{id}] = await phone.getFindings();
      await phone.services.findings.setFindingStatus({id, status});

      await phone.connectClient({port});

      expect(phone.getNotifications()).toHaveLength(expectedCount);
    },
  );

  it('shares one among the sources after the tenth', async () => {
    const phone = await createHoneypotPhone();

    for (let index = 0; index < 60; index++) {
      await phone.connectClient({remoteIp: `192.0.2.${index}`});
    }

    expect(phone.getNotifications().slice(10)).toMatchObject([
      {title: 'Many devices are probing this phone'},
    ]);
  });

  it('raises one for each source while the disk is full', async () => {
    const phone = await createHoneypotPhone();
    fillStorage(phone);

    await connectBursts(phone, {remoteIp: CLIENT_IP, burstCount: 2});
    await connectBursts(phone, {remoteIp: OTHER_IP, burstCount: 2});

    expect(phone.getNotifications()).toHaveLength(2);
  });
});

it('notifies on the retry after a read failed before the alert', async () => {
  const phone = await createHoneypotPhone();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(phone.services.hosts, 'findHostByIp')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await phone.connectClient();

  await phone.honeypot.syncListeners();

  expect(phone.getNotifications()).toHaveLength(1);
});
