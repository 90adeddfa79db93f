import {getSweepRange} from '../../../src/domain/network/getSweepRange';
import {discoverHosts} from '../../../src/services/sweep/discovery/discoverHosts';
import {createTestPlatform} from '../../support/createTestServices';

const CAMERA_IP = '192.168.1.23';
const ADDED_IP = '192.168.1.200';
const ARP_ONLY_DEVICE = {ip: ADDED_IP, answersPing: false, dropsTcp: true};

let platform;
let simulator;

const loadScenario = async scenarioId => {
  platform = await createTestPlatform({scenarioId});
  simulator = platform.probes.simulator;
};

const runDiscovery = options => {
  const link = platform.localNetwork.simulator.getLink();
  return discoverHosts({
    platform,
    link,
    range: getSweepRange(link),
    ...options,
  });
};

const discoverHost = async (ip, options) =>
  (await runDiscovery(options)).hosts.find(host => host.ip === ip);

/** Replaces members of each probe session with those of `buildOverrides(session)`. */
const overrideSession = buildOverrides => {
  const {createSession} = platform.probes;
  platform.probes.createSession = options => {
    const session = createSession(options);
    return {...session, ...buildOverrides(session)};
  };
};

const recordTcpTargets = () => {
  const targets = [];
  overrideSession(session => ({
    connectTcp: batch => {
      targets.push(...batch.targets);
      return session.connectTcp(batch);
    },
  }));
  return targets;
};

beforeEach(() => loadScenario('cafe'));

describe('inventory', () => {
  it.each(['home', 'cafe', 'office'])(
    'lists every device in the %s scenario',
    async scenarioId => {
      await loadScenario(scenarioId);

      const {hosts, problem} = await runDiscovery();

      expect(problem).toBeNull();
      expect(hosts.filter(host => host.isPortScanComplete)).toHaveLength(
        simulator.getDevices().length,
      );
    },
  );

  it.each([
    [
      'a UPnP description',
      CAMERA_IP,
      {
        friendlyName: 'Lobby camera',
        vendor: null,
        deviceType: 'camera',
        methods: ['ssdp', 'tcp'],
        openPorts: [23, 80, 445],
        services: ['Telnet', 'HTTP', 'SMB'],
      },
    ],
    [
      'mDNS records',
      '192.168.1.40',
      {
        friendlyName: 'Office printer',
        mdnsName: 'office-printer',
        vendor: 'Brother',
        model: 'HL-L2350DW',
      },
    ],
    [
      'a NetBIOS node status',
      '192.168.1.57',
      {
        hostname: 'FRONT-DESK',
        mac: 'f8:bc:12:6d:e0:19',
        vendor: expect.stringContaining('Dell'),
      },
    ],
    [
      'a banner',
      '192.168.1.131',
      {vendor: null, bannerVendor: 'Epson', deviceType: 'printer'},
    ],
  ])('profiles a host from %s', async (_, ip, expected) => {
    expect(await discoverHost(ip)).toMatchObject(expected);
  });

  it('profiles a host through Bonjour on iOS', async () => {
    await loadScenario('iphone');

    expect(await discoverHost('192.168.4.21')).toMatchObject({
      friendlyName: 'Study printer',
      vendor: 'Brother',
    });
  });

  it('never lists the phone', async () => {
    simulator.addDevice({ip: '192.168.1.105', upnp: {friendlyName: 'Phone'}});

    expect(await discoverHost('192.168.1.105')).toBeUndefined();
  });

  it('reports a host before its ports are known', async () => {
    const onHost = jest.fn();

    await runDiscovery({onHost});

    expect(onHost.mock.calls[0][0].isPortScanComplete).toBe(false);
  });

  it('reports increasing progress up to the whole range', async () => {
    const reports = [];

    await runDiscovery({onProgress: report => reports.push(report)});

    const fractions = reports.map(({fraction}) => fraction);
    expect(fractions).toEqual(
      fractions.toSorted((first, second) => first - second),
    );
    expect(reports.at(-1)).toEqual({
      checkedCount: 254,
      addressCount: 254,
      fraction: 1,
    });
  });
});

describe('TCP probes', () => {
  it('connects only to the requested addresses', async () => {
    const targets = recordTcpTargets();

    await runDiscovery({addresses: [CAMERA_IP]});

    expect(new Set(targets.map(({ip}) => ip))).toEqual(new Set([CAMERA_IP]));
  });

  it('ignores a description URL on another host', async () => {
    simulator.addDevice({
      ip: ADDED_IP,
      upnp: {location: 'http://192.168.1.1:7547/reboot'},
    });
    const targets = recordTcpTargets();

    await runDiscovery();

    expect(targets.map(({port}) => port)).not.toContain(7547);
  });

  it('finds a port whose first probe was lost', async () => {
    const lostPorts = new Set([23]);
    overrideSession(session => ({
      connectTcp: async batch =>
        (await session.connectTcp(batch)).map((result, index) =>
          lostPorts.delete(batch.targets[index].port)
            ? {...result, status: 'silent'}
            : result,
        ),
    }));

    const host = await discoverHost(CAMERA_IP, {addresses: [CAMERA_IP]});

    expect(host.openPorts).toEqual([23, 80, 445]);
  });

  it('does not retry a host that drops every connection', async () => {
    simulator.addDevice({ip: ADDED_IP, dropsTcp: true});
    const targets = recordTcpTargets();

    await runDiscovery();

    expect(targets.filter(({ip}) => ip === ADDED_IP)).toHaveLength(25);
  });
});

describe('ARP', () => {
  it.each([
    ['a sweep', {}],
    ['a repeated sweep', {previousIps: [ADDED_IP]}],
    ['a rescan', {addresses: [ADDED_IP]}],
  ])('finds a host that answers only ARP in %s', async (_, options) => {
    simulator.addDevice(ARP_ONLY_DEVICE);

    expect(await discoverHost(ADDED_IP, options)).toMatchObject({
      methods: ['arp'],
      isPortScanComplete: true,
    });
  });

  it('omits a previous host whose stale entry expires', async () => {
    simulator.addDevice(ARP_ONLY_DEVICE);
    overrideSession(() => ({
      waitFor: async durationMs => {
        if (durationMs > 5000) {
          simulator.removeDevice(ADDED_IP);
        }
      },
    }));

    expect(
      await discoverHost(ADDED_IP, {previousIps: [ADDED_IP]}),
    ).toBeUndefined();
  });

  it('lists no vacant address under proxy ARP', async () => {
    simulator.setProxyArp(true);

    expect((await runDiscovery()).hosts).toHaveLength(9);
  });

  it('finds a silent host by its refusal under proxy ARP', async () => {
    simulator.setProxyArp(true);
    simulator.addDevice({ip: ADDED_IP, answersPing: false});

    expect(await discoverHost(ADDED_IP)).toMatchObject({methods: ['tcp']});
  });

  it('takes the MAC from a readable ARP table', async () => {
    simulator.setArpTableReadable(true);

    expect((await discoverHost(CAMERA_IP)).mac).toBe('06:12:41:a8:01:17');
  });
});

describe('interruptions', () => {
  it.each([
    ['client_isolation', () => simulator.setClientIsolation(true)],
    ['vpn_blocked', () => simulator.setVpnBlocking(true)],
    ['local_network_denied', () => simulator.setLocalNetworkDenied(true)],
    ['no_replies', () => simulator.setDevices([])],
  ])('reports %s', async (expectedProblem, applyCondition) => {
    applyCondition();

    expect((await runDiscovery()).problem).toBe(expectedProblem);
  });

  it.each([
    ['another app’s VPN', false, 'vpn_blocked'],
    ['the Traffic Monitor’s tunnel', true, 'no_replies'],
  ])(
    'diagnoses a silent network under %s',
    async (_, isRunning, expectedProblem) => {
      jest
        .spyOn(platform.trafficVpn, 'getStatus')
        .mockResolvedValue({isRunning});
      await platform.localNetwork.simulator.setVpnActive(true);
      simulator.setDevices([]);

      expect((await runDiscovery()).problem).toBe(expectedProblem);
    },
  );

  it('reports a network change during the sweep', async () => {
    const onHost = jest
      .fn()
      .mockImplementationOnce(() =>
        platform.localNetwork.simulator.joinSite('home'),
      );

    expect((await runDiscovery({onHost})).problem).toBe('network_changed');
  });

  it('keeps partial hosts after an abort while probes are pending', async () => {
    overrideSession(() => ({connectTcp: () => new Promise(() => {})}));
    const controller = new AbortController();

    const {hosts} = await runDiscovery({
      signal: controller.signal,
      onHost: () => controller.abort(),
    });

    expect(hosts[0]).toMatchObject({isPortScanComplete: false});
  });

  it('closes the session when a probe fails unexpectedly', async () => {
    const close = jest.fn();
    overrideSession(() => ({
      connectTcp: () => Promise.reject(new Error('EMFILE')),
      close,
    }));

    await expect(runDiscovery()).rejects.toThrow('EMFILE');
    expect(close).toHaveBeenCalledTimes(1);
  });
});
