import pLimit from 'p-limit';

import {getListeningObstacle} from '../../domain/honeypot/honeypotObstacles';
import {getHoneypotPorts} from '../../storage/honeypot/honeypotPortRepository';

const IDLE_STATE = {decoys: [], ip: null, ssid: null, obstacle: null};

/** Matches the platform's listening sockets to the enabled decoys and the Wi-Fi address. */
export const createListenerController = ({platform, database, connection}) => {
  const enqueue = pLimit(1);
  let isStarted = false;
  let latestNetworkId = null;

  const readConditions = async () => {
    const {link, networkId} = await connection.getConnection();
    // Connections that are still queued after a disconnect belong to the network that was left.
    latestNetworkId = networkId ?? latestNetworkId;
    const ip = link?.ip ?? null;
    const obstacle = getListeningObstacle({
      os: platform.os,
      ip,
      hasWifi: (await platform.system.getHardware()).hasWifi,
      isPaused: (await platform.monitorRuntime.getStatus()).isPaused,
      isAppActive: platform.appState.isActive(),
    });
    return {ip, ssid: link?.ssid ?? null, obstacle};
  };

  const bindDecoys = async () => {
    const decoys = await getHoneypotPorts(database);
    const enabledDecoys = decoys.filter(({enabled}) => enabled);
    const {ip, ssid, obstacle} =
      enabledDecoys.length > 0 ? await readConditions() : IDLE_STATE;
    const results = await platform.honeypot.setAddresses(
      obstacle ? [] : enabledDecoys.map(({port}) => ({ip, port})),
    );
    const statuses = new Map(results.map(({port, status}) => [port, status]));
    const addStatus = decoy => ({
      ...decoy,
      status: statuses.get(decoy.port) ?? (decoy.enabled ? 'waiting' : 'off'),
    });
    return {decoys: decoys.map(addStatus), ip, ssid, obstacle};
  };

  return {
    /** Resolves with `{decoys, ip, ssid, obstacle}`. Each decoy has the `status` of its socket. */
    bindDecoys: () => enqueue(() => (isStarted ? bindDecoys() : IDLE_STATE)),
    getNetworkId: () => enqueue(() => latestNetworkId),
    start: () => {
      isStarted = true;
    },
    stop: () => {
      isStarted = false;
      return enqueue(() => platform.honeypot.setAddresses([]));
    },
  };
};
