const SERVICE_NAMES = {
  21: 'FTP',
  22: 'SSH',
  23: 'Telnet',
  25: 'SMTP',
  53: 'DNS',
  80: 'HTTP',
  110: 'POP3',
  135: 'Windows RPC',
  139: 'NetBIOS',
  143: 'IMAP',
  443: 'HTTPS',
  445: 'SMB',
  548: 'AFP',
  554: 'RTSP',
  631: 'IPP',
  1883: 'MQTT',
  3306: 'MySQL',
  3389: 'RDP',
  5000: 'UPnP or web admin',
  5900: 'VNC',
  8009: 'Google Cast',
  8080: 'HTTP (alternate)',
  8443: 'HTTPS (alternate)',
  9100: 'Raw printing',
  62078: 'Apple device sync',
};

export const PROBED_PORTS = Object.keys(SERVICE_NAMES).map(Number);
export const PROBE_TIMEOUT_MS = 500;
export const MAX_CONCURRENT_PROBES = 32;

export const getServiceName = port => SERVICE_NAMES[port] ?? `Port ${port}`;
