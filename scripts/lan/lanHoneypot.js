import {getFindingKey} from '../../src/domain/honeypot/honeypotFindings';
import {
  addHoneypotReaders,
  DECOY_PORT,
} from '../../test/support/createHoneypotPhone';
import {startServices} from '../../test/support/createTestServices';
import {PHONE_IP} from './createLan';
import {createLanPlatform} from './lanPlatform';
import {startJvmChild} from './startJvmChild';

/**
 * Starts the services on the phone of `lan`, with the Kotlin listener in `jvm` behind
 * `platform.honeypot` and the app in the background. `members` replace other fakes.
 */
export const startLanHoneypot = async (lan, members) => {
  const jvm = await startJvmChild(lan.phone, {
    packageName: 'honeypot',
    mainClass: 'HoneypotMainKt',
  });
  const honeypot = {
    ...jvm.createModule(['setAddresses', 'takeBatch']),
    subscribeToBatches: () => () => {},
  };
  const platform = await createLanPlatform(lan, {...members, honeypot});
  await platform.appState.simulator.setActive(false);
  const stopDeliveringEvents = jvm.subscribe('honeypot_connection', () =>
    platform.monitorRuntime.simulator.deliverEvent('honeypot_connection'),
  );
  const phone = addHoneypotReaders(await startServices(platform));

  const getFinding = async ({ip}) => {
    const {networkId} = await phone.services.connection.getConnection();
    return phone.services.findings.getFindingBySubject(
      getFindingKey({networkId, remoteIp: ip}),
    );
  };

  return {
    ...phone,
    jvm,
    stopDeliveringEvents,
    countConnectionsFrom: async host =>
      (await getFinding(host))?.evidence.connectionCount ?? 0,
    countNotificationsAbout: ({ip}) =>
      phone.getNotifications().filter(({id}) => id.endsWith(`/${ip}`)).length,
  };
};

/** Connects from `host` to the phone. Resolves, after the last close, with the time of the first attempt. */
export const connectToPhone = async (host, options) => {
  const request = {
    port: DECOY_PORT,
    count: 1,
    concurrency: 100,
    ...options,
    ip: PHONE_IP,
  };
  return Number(
    await host.runCommand(process.execPath, [
      'scripts/lan/openConnections.mjs',
      JSON.stringify(request),
    ]),
  );
};
