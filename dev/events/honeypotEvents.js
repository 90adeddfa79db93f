const WEB_REQUEST =
  'GET /admin/login HTTP/1.1\r\nUser-Agent: Mozilla/5.0\r\nAccept: */*\r\n\r\n';
const SSH_GREETING = 'SSH-2.0-OpenSSH_9.6\r\n';
const FLOOD_SIZE = 10000;

// One device of each site that a sweep finds.
const SWEPT_IPS = {
  home: '192.168.4.30',
  cafe: '192.168.1.23',
  office: '10.20.0.1',
};

const getSweptIp = ({localNetwork}) =>
  SWEPT_IPS[localNetwork.simulator.getSite()];

const getUnusedIp = (platform, lastOctet) =>
  getSweptIp(platform).replace(/\d+$/, lastOctet);

const connectToFirstDecoy = ({honeypot: {simulator}}, client) =>
  simulator.connectClient({...client, port: simulator.getListeningPorts()[0]});

const scanDecoys = async ({platform}) => {
  const {simulator} = platform.honeypot;
  for (const port of simulator.getListeningPorts()) {
    await simulator.connectClient({remoteIp: getUnusedIp(platform, 251), port});
  }
};

export const HONEYPOT_EVENTS = [
  {
    label: 'A device requests a page from a decoy',
    trigger: ({platform}) =>
      connectToFirstDecoy(platform, {
        remoteIp: getSweptIp(platform),
        payload: WEB_REQUEST,
      }),
  },
  {label: 'A stranger scans every decoy', trigger: scanDecoys},
  {
    label: 'A device connects 10,000 times',
    trigger: ({platform}) =>
      connectToFirstDecoy(platform, {
        remoteIp: getUnusedIp(platform, 252),
        payload: SSH_GREETING,
        count: FLOOD_SIZE,
      }),
  },
  {
    label: 'Another app takes port 5900',
    trigger: ({platform}) =>
      platform.honeypot.simulator.setBindFailure(5900, 'busy'),
  },
  {
    label: 'Port 5900 is free again',
    trigger: ({platform}) =>
      platform.honeypot.simulator.setBindFailure(5900, null),
  },
];
