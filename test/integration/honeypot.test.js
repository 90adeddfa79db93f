import {createLan} from '../../scripts/lan/createLan';
import {startTcpListener} from '../../scripts/lan/hostServices';
import {connectToPhone, startLanHoneypot} from '../../scripts/lan/lanHoneypot';
import {startLanProbes} from '../../scripts/lan/lanPlatform';
import {waitUntil} from '../../scripts/lan/waitUntil';

const NOTIFICATION_TIMEOUT_MS = 5000;
const FLOOD_SIZE = 2000;

let lan;
let phone;
let client;
let lastOctet = 50;

const addClient = () => {
  lastOctet += 1;
  return lan.addHost({name: `client${lastOctet}`, ip: `10.77.0.${lastOctet}`});
};

const getEventsFrom = async ({ip}) =>
  (await phone.getEvents()).filter(({remoteIp}) => remoteIp === ip);

const connectAndDrain = async (host, options) => {
  await connectToPhone(host, options);
  await phone.honeypot.drainConnections();
};

const findDecoy = async port =>
  (await phone.honeypot.getStatus()).decoys.find(decoy => decoy.port === port);

beforeAll(async () => {
  lan = await createLan();
  phone = await startLanHoneypot(lan, {probes: await startLanProbes(lan)});
  await phone.honeypot.addDecoy('8081');
});

beforeEach(async () => {
  client = await addClient();
});

afterAll(async () => {
  await phone.services.lifecycle.stopApp();
  await lan.destroy();
});

it('check 5: a connection from another machine notifies within 5 s and is logged', async () => {
  await Promise.all([
    connectToPhone(client),
    waitUntil(
      () => phone.countNotificationsAbout(client),
      'the notification',
      NOTIFICATION_TIMEOUT_MS,
    ),
  ]);

  expect(await getEventsFrom(client)).toMatchObject([
    {port: 8081, preview: ''},
  ]);
});

it('stores the first 64 bytes of a payload', async () => {
  await connectAndDrain(client, {payload: 'é'.repeat(1000)});

  expect(await getEventsFrom(client)).toMatchObject([
    {preview: 'c3a9'.repeat(32)},
  ]);
});

it('counts every connection of a flood', async () => {
  await connectAndDrain(client, {count: FLOOD_SIZE, payload: 'root'});

  expect(await phone.countConnectionsFrom(client)).toBe(FLOOD_SIZE);
});

it('notifies once about a flooding source and once about another', async () => {
  const otherClient = await addClient();

  await Promise.all([
    connectAndDrain(client, {count: FLOOD_SIZE}),
    connectAndDrain(otherClient),
  ]);

  expect([client, otherClient].map(phone.countNotificationsAbout)).toEqual([
    1, 1,
  ]);
});

it('reports a port that another process holds as busy', async () => {
  await startTcpListener(lan.phone, {port: 9000});

  await phone.honeypot.addDecoy('9000');

  expect((await findDecoy(9000)).status).toBe('busy');
});

it('refuses connections to a decoy that is switched off', async () => {
  await phone.honeypot.addDecoy('2222');
  const {id} = await findDecoy(2222);

  await phone.honeypot.setDecoyEnabled({id, isEnabled: false});

  await expect(connectToPhone(client, {port: 2222})).rejects.toThrow(
    'connect ECONNREFUSED',
  );
});

it('logs nothing during the phone’s own sweep', async () => {
  const {connection, sweep} = phone.services;
  await phone.honeypot.addDecoy('8080');
  await sweep.grantConsent((await connection.getConnection()).networkId);

  await sweep.runSweep();
  await phone.honeypot.drainConnections();

  expect(await getEventsFrom(lan.phone)).toEqual([]);
});

it('ignores a connection from the phone itself', async () => {
  await connectAndDrain(lan.phone);

  expect(await getEventsFrom(lan.phone)).toEqual([]);
});
