import {
  KEYWORD_SIGNATURES,
  PORT_SIGNATURES,
  SERVICE_SIGNATURES,
  UPNP_SIGNATURES,
} from './deviceSignatures';
import {getServiceName} from './probedPorts';

const guessFromKeywords = (texts, basisPrefix) => {
  for (const text of texts.filter(Boolean)) {
    const match = KEYWORD_SIGNATURES.find(({pattern}) => pattern.test(text));
    if (match) {
      return {type: match.type, basis: `${basisPrefix} “${text}”`};
    }
  }
  return null;
};

const guessFromUpnpType = upnpType => {
  const match = UPNP_SIGNATURES.find(({pattern}) => pattern.test(upnpType));
  return match && {type: match.type, basis: `It calls itself ${match.role}`};
};

const guessFromServices = labels => {
  const match = SERVICE_SIGNATURES.find(({label}) => labels.includes(label));
  return (
    match && {
      type: match.type,
      basis: `It advertises the ${match.label} service`,
    }
  );
};

const guessFromPorts = openPorts => {
  const match = PORT_SIGNATURES.find(({port}) => openPorts.includes(port));
  return (
    match && {
      type: match.type,
      basis: `Port ${match.port} (${getServiceName(match.port)}) is open`,
    }
  );
};

const guessFromNetbios = netbiosName =>
  netbiosName
    ? {type: 'computer', basis: 'It has a Windows network name'}
    : null;

/**
 * Returns `{type, basis}` from the most specific fact, or null. `type` is a key of
 * `DEVICE_TYPES`; `basis` is a phrase for the user and can quote untrusted text.
 */
export const guessDeviceType = ({
  isGateway,
  model,
  names,
  upnpType,
  advertisedServices,
  banners,
  openPorts,
  netbiosName,
}) => {
  if (isGateway) {
    return {type: 'router', basis: 'It is this network’s gateway'};
  }
  return (
    guessFromKeywords([model], 'Its model is') ??
    guessFromKeywords(names, 'Its name is') ??
    guessFromUpnpType(upnpType ?? '') ??
    guessFromServices(advertisedServices) ??
    guessFromKeywords(banners, 'Its software identifies as') ??
    guessFromPorts(openPorts) ??
    guessFromNetbios(netbiosName)
  );
};
