import Zeroconf from 'react-native-zeroconf';

import {removeLocalDomain} from '../../domain/sweep/mdns';

// A denial looks the same as an unanswered system prompt, so it takes this long.
const ACCESS_TIMEOUT_SECONDS = 10;

export const isLocalNetworkDenied = async () => {
  const zeroconf = new Zeroconf();
  try {
    const status = await zeroconf.checkLocalNetworkAccess({
      type: 'http',
      timeout: ACCESS_TIMEOUT_SECONDS,
    });
    return status === 'denied';
  } finally {
    zeroconf.removeDeviceListeners();
  }
};

const normalizeTxtKeys = txt =>
  Object.fromEntries(
    Object.entries(txt ?? {}).map(([key, value]) => [key.toLowerCase(), value]),
  );

/**
 * Browses `serviceType`, such as "_ipp._tcp", and returns the function that stops.
 * Unlike a raw multicast query, this needs no entitlement.
 */
export const browseBonjour = (serviceType, onHost) => {
  const [type, protocol] = serviceType.split('.').map(label => label.slice(1));
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({name, host, ipv4, txt}) => {
    const services = [{type: serviceType, name, txt: normalizeTxtKeys(txt)}];
    for (const ip of ipv4) {
      onHost({ip, hostname: removeLocalDomain(host), services});
    }
  });
  zeroconf.scan({type, protocol});

  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
};
