export const APP_UIDS = {
  system: 1000,
  browser: 10101,
  mail: 10102,
  weather: 10103,
  messages: 10104,
  music: 10105,
  maps: 10106,
  flashlight: 10107,
  longName: 10108,
};

export const APP_LABELS = {
  [APP_UIDS.system]: 'Android system',
  [APP_UIDS.browser]: 'Browser',
  [APP_UIDS.mail]: 'Mail',
  [APP_UIDS.weather]: 'Weather',
  [APP_UIDS.messages]: 'Messages',
  [APP_UIDS.music]: 'Music',
  [APP_UIDS.maps]: 'Maps',
  [APP_UIDS.flashlight]: 'Flashlight',
  [APP_UIDS.longName]: 'Super Cleaner and Battery Booster Professional',
};

const buildRequest = (app, kind, hostname, destIp, destPort) => ({
  uid: APP_UIDS[app],
  kind,
  hostname,
  destIp,
  destPort,
});

/** What a phone in ordinary use connects to. See `createRecordBuilder` for the fields. */
export const TYPICAL_REQUESTS = [
  buildRequest('browser', 'tls', 'news.example.com', '203.0.113.24', 443),
  buildRequest('browser', 'tls', 'images.example.com', '2001:db8:24::7', 443),
  buildRequest('browser', 'http', 'cdn.example.com', '203.0.113.80', 80),
  buildRequest('browser', 'tls', 'www.recipes.example', '203.0.113.61', 443),
  buildRequest('mail', 'tls', 'imap.example.net', '203.0.113.9', 993),
  buildRequest('weather', 'tls', 'api.forecast.example', '203.0.113.45', 443),
  buildRequest('messages', 'tls', 'chat.example.net', '198.51.100.12', 5222),
  buildRequest('music', 'udp', 'audio.stream.example', '198.51.100.140', 443),
  buildRequest('maps', 'tls', 'tiles.maps.example', '198.51.100.31', 443),
  buildRequest('system', 'tls', 'push.example.net', '192.0.2.188', 5228),
  buildRequest('system', 'udp', 'time.example.net', '192.0.2.123', 123),
];

export const UNUSUAL_PORT_REQUEST = buildRequest(
  'flashlight',
  'tcp',
  null,
  '198.51.100.77',
  4444,
);

export const TRACKER_REQUEST = buildRequest(
  'weather',
  'udp',
  'metrics.example.org',
  '192.0.2.56',
  443,
);

export const LONG_NAME_REQUEST = buildRequest(
  'longName',
  'tls',
  'telemetry-ingest-7f3a9c.eu-central.edge.analytics-hub.example',
  '2001:db8:85a3:1f2e:9c4d:8a2e:370:7334',
  9443,
);

export const BURST_REQUESTS = Array.from({length: 120}, (_, index) =>
  buildRequest(
    'flashlight',
    'tls',
    `ads.network-${index + 1}.example`,
    `192.0.2.${index + 1}`,
    443,
  ),
);
