import {MAX_DECOYS, MAX_PORT, MIN_PORT} from './honeypotLimits';

export const MAX_PORT_TEXT_LENGTH = 12;

/** Ports that scanners and worms try, and that household devices leave alone. */
const SUGGESTED_DECOYS = [
  {port: 8080, icon: 'web', name: 'Web admin page'},
  {port: 2222, icon: 'console', name: 'Remote login (SSH)'},
  {port: 3389, icon: 'remote-desktop', name: 'Remote Desktop'},
  {port: 2323, icon: 'cctv', name: 'Camera login (Telnet)'},
  {port: 5900, icon: 'monitor-share', name: 'Screen sharing (VNC)'},
];

const CUSTOM_DECOY = {icon: 'beehive-outline', name: 'Custom decoy'};

// Plain digits, or digits with one thousands separator: "8081", "8,081", "8 081".
const INTEGER_PATTERN = /^-?(\d+|\d{1,3}[,\s]\d{3})$/;

/** Returns the `{icon, name}` of the service that `port` suggests to a scanner. */
export const getDecoyType = port =>
  SUGGESTED_DECOYS.find(decoy => decoy.port === port) ?? CUSTOM_DECOY;

const hasPort = (decoys, port) => decoys.some(decoy => decoy.port === port);

export const getUnusedSuggestions = decoys =>
  decoys.length >= MAX_DECOYS
    ? []
    : SUGGESTED_DECOYS.filter(({port}) => !hasPort(decoys, port));

/** Returns `{port}` if `text` names a port that can join `decoys`, or else `{error}`. */
export const parseDecoyPort = (text, decoys) => {
  const portText = text.normalize('NFKC').trim();
  if (portText === '') {
    return {error: 'Enter a port number, such as 8081.'};
  }
  if (!INTEGER_PATTERN.test(portText)) {
    return {error: 'A port is a whole number, such as 8081.'};
  }
  const port = Number(portText.replace(/[,\s]/, ''));
  if (port < MIN_PORT || port > MAX_PORT) {
    const reason =
      port < MIN_PORT
        ? 'Lower ones are reserved for the system.'
        : 'There are no higher ones.';
    return {error: `Choose a port from ${MIN_PORT} to ${MAX_PORT}. ${reason}`};
  }
  if (hasPort(decoys, port)) {
    return {error: `Port ${port} is already a decoy.`};
  }
  if (decoys.length >= MAX_DECOYS) {
    return {error: `You can have ${MAX_DECOYS} decoys. Delete one first.`};
  }
  return {port};
};
