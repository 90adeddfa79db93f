import {
  buildAppleDevice,
  buildPrinter,
} from '../../../dev/fakes/probes/deviceTemplates';
import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {HOUR_MS} from '../../../src/domain/time/units';
import {
  createWatchingPhone,
  trustCurrentNetwork,
} from '../../support/createWatchingPhone';

const PRINTER = buildPrinter('192.168.4.21', 'Study printer');
const GUEST_PHONE = buildAppleDevice(
  '192.168.4.200',
  'Guest phone',
  'iPhone16,1',
);
const OPEN_ACCESS_POINT = {
  ssid: 'Airport Free',
  bssid: '02:11:22:33:44:55',
  capabilities: CAPABILITIES.open,
  frequencyMhz: 2437,
  rssi: -50,
};

/** A phone on its trusted network, with Guardian on and the baseline taken. */
const createGuardedPhone = async () => {
  const phone = await createWatchingPhone();
  const network = await trustCurrentNetwork(phone.services);
  await phone.addMonitor('guardian');
  await phone.wakeAfterMinutes(1);
  return {
    ...phone,
    network,
    lan: phone.platform.probes.simulator,
    link: phone.platform.localNetwork.simulator,
    getEvents: () => phone.services.guardian.getEvents(100),
  };
};

const openPrinterPorts = (phone, ports) =>
  phone.lan.updateDevice(PRINTER.ip, {
    openPorts: [...PRINTER.openPorts, ...ports],
  });

const joinOpenNetwork = ({platform}) => {
  platform.wifi.simulator.addAccessPoint(OPEN_ACCESS_POINT);
  return platform.localNetwork.simulator.connectTo(OPEN_ACCESS_POINT.bssid);
};

const rejoinAfterHours = async ({platform, link}, hours) => {
  await link.disconnect();
  platform.clock.advanceBy(hours * HOUR_MS);
  await link.connectTo(OPEN_ACCESS_POINT.bssid);
};

describe('device changes', () => {
  it('treats the first sweep as a silent baseline', async () => {
    const phone = await createGuardedPhone();

    expect(await phone.getEvents()).toEqual([]);
    expect(phone.getNotifications('guardian')).toEqual([]);
  });

  it('alerts once on a new device', async () => {
    const phone = await createGuardedPhone();
    phone.lan.addDevice(GUEST_PHONE);

    await phone.wakeAfterMinutes(15);
    await phone.wakeAfterMinutes(15);

    expect(phone.getNotifications('guardian')).toMatchObject([
      {title: 'New device: Guest phone', route: {name: 'HostProfile'}},
    ]);
  });

  it('alerts once on a newly opened port', async () => {
    const phone = await createGuardedPhone();
    openPrinterPorts(phone, [22]);

    await phone.wakeAfterMinutes(15);
    await phone.wakeAfterMinutes(15);

    expect(phone.getNotifications('guardian')).toMatchObject([
      {title: 'Study printer opened port 22'},
    ]);
  });

  it('records a device that turns risky', async () => {
    const phone = await createGuardedPhone();
    openPrinterPorts(phone, [23, 445]);

    await phone.wakeAfterMinutes(15);

    expect(await phone.getEvents()).toMatchObject([
      {title: 'Study printer is now risky'},
      {type: 'port_opened'},
    ]);
  });

  it('does not treat a returning device as new', async () => {
    const phone = await createGuardedPhone();
    phone.lan.removeDevice(PRINTER.ip);
    await phone.wakeAfterMinutes(15);

    phone.lan.addDevice(PRINTER);
    await phone.wakeAfterMinutes(15);

    expect(await phone.getEvents()).toEqual([]);
  });

  it('sends one notification for several changes in one run', async () => {
    const phone = await createGuardedPhone();
    phone.lan.addDevice(GUEST_PHONE);
    openPrinterPorts(phone, [22]);

    await phone.wakeAfterMinutes(15);

    expect(phone.getNotifications('guardian')).toMatchObject([
      {title: '2 changes on Maple House', route: {name: 'GuardianTimeline'}},
    ]);
  });

  it('reports nothing while it is off', async () => {
    const phone = await createGuardedPhone();
    await phone.services.monitors.setMonitorEnabled({
      type: 'guardian',
      isEnabled: false,
    });
    phone.lan.addDevice(GUEST_PHONE);

    await phone.services.sweep.runSweep();

    expect(await phone.getEvents()).toEqual([]);
  });

  it('ignores manual sweeps of an untrusted network', async () => {
    const phone = await createGuardedPhone();
    await phone.services.trustedNetworks.stopTrusting(phone.network.id);
    const {networkId} = await phone.services.connection.getConnection();
    await phone.services.sweep.grantConsent(networkId);
    phone.lan.addDevice(GUEST_PHONE);

    await phone.services.sweep.runSweep();

    expect(await phone.getEvents()).toEqual([]);
  });
});

describe('changes to a trusted network', () => {
  const disableAlarm = ({services, network}) =>
    services.trustedNetworks.setAlarmEnabled({
      id: network.id,
      isEnabled: false,
    });

  it.each([
    [{gateway: '192.168.4.254'}, 'Gateway is now 192.168.4.254'],
    [{dnsServers: ['203.0.113.53']}, 'DNS is now 203.0.113.53'],
  ])('links the change %j to the alarm’s finding', async (changes, detail) => {
    const phone = await createGuardedPhone();

    await phone.link.updateLink(changes);

    const finding = await phone.services.findings.getFindingBySubject({
      kind: 'evil_twin',
      subject: phone.network.id,
    });
    expect(await phone.getEvents()).toMatchObject([
      {type: 'ip_changed', detail, findingId: finding.id},
    ]);
  });

  it('leaves the notification to an enabled alarm', async () => {
    const phone = await createGuardedPhone();

    await phone.link.updateLink({dnsServers: ['203.0.113.53']});

    expect(phone.platform.notifications.simulator.getHistory()).toMatchObject([
      {category: 'evilTwin'},
    ]);
  });

  it('notifies in place of a disabled alarm', async () => {
    const phone = await createGuardedPhone();
    await disableAlarm(phone);

    await phone.link.updateLink({dnsServers: ['203.0.113.53']});

    expect(phone.platform.notifications.simulator.getHistory()).toMatchObject([
      {category: 'guardian', route: {name: 'EvilTwinAlarm'}},
    ]);
  });

  it('alerts once on a security change of a whole mesh', async () => {
    const phone = await createGuardedPhone();
    await disableAlarm(phone);
    for (const bssid of phone.network.knownBssids) {
      phone.platform.wifi.simulator.updateAccessPoint(bssid, {
        capabilities: CAPABILITIES.open,
      });
    }

    await phone.wakeAfterMinutes(15);

    expect(phone.getNotifications('guardian')).toMatchObject([
      {title: 'Wi-Fi security changed'},
    ]);
  });
});

describe('open networks', () => {
  it('alerts on joining one', async () => {
    const phone = await createGuardedPhone();

    await joinOpenNetwork(phone);

    expect(phone.getNotifications('guardian')).toMatchObject([
      {title: 'You joined open Wi-Fi', route: {name: 'FindingDetail'}},
    ]);
  });

  it('sends no alert on joining a protected network', async () => {
    const phone = await createGuardedPhone();

    await phone.link.joinSite('cafe');

    expect(await phone.getEvents()).toEqual([]);
  });

  it('does not repeat the alert when the same link changes', async () => {
    const phone = await createGuardedPhone();
    await joinOpenNetwork(phone);

    await phone.link.updateLink({hasCaptivePortal: true});

    expect(phone.getNotifications('guardian')).toHaveLength(1);
  });

  it('does not repeat the alert after process death', async () => {
    const phone = await createGuardedPhone();
    await joinOpenNetwork(phone);
    const restartedPhone = await phone.restartProcess();

    await restartedPhone.runtime.deliverEvent('link_changed');

    expect(restartedPhone.getNotifications('guardian')).toEqual([]);
  });

  it('alerts on Android 11, where the link has no security type', async () => {
    const phone = await createGuardedPhone();
    phone.platform.wifi.simulator.addAccessPoint(OPEN_ACCESS_POINT);
    await phone.platform.wifi.simulator.emitSystemScan();

    await phone.link.updateLink({
      ...OPEN_ACCESS_POINT,
      linkId: 'open-link',
      securityType: 'unknown',
    });

    expect(phone.getNotifications('guardian')).toHaveLength(1);
  });

  it.each([
    ['sends no alert on rejoining after 1 hour', 1, 1],
    ['alerts again on rejoining the next day', 24, 2],
  ])('%s', async (name, hours, expectedCount) => {
    const phone = await createGuardedPhone();
    await joinOpenNetwork(phone);

    await rejoinAfterHours(phone, hours);

    expect(phone.getNotifications('guardian')).toHaveLength(expectedCount);
  });

  it('does not alert again on a network whose finding is ignored', async () => {
    const phone = await createGuardedPhone();
    await joinOpenNetwork(phone);
    const [{findingId}] = await phone.getEvents();
    await phone.services.findings.setFindingStatus({
      id: findingId,
      status: 'ignored',
    });

    await rejoinAfterHours(phone, 24);

    expect(phone.getNotifications('guardian')).toHaveLength(1);
  });
});

describe('the timeline', () => {
  it('purges only events before the retention cutoff', async () => {
    const phone = await createGuardedPhone();
    phone.lan.addDevice(GUEST_PHONE);
    await phone.wakeAfterMinutes(15);
    openPrinterPorts(phone, [22]);
    await phone.wakeAfterMinutes(15);

    await phone.services.guardian.purgeRecordsBefore(
      phone.platform.clock.now(),
    );

    expect(await phone.getEvents()).toMatchObject([{type: 'port_opened'}]);
  });
});
