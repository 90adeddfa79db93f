export const DNS_PORT = 53;
export const PRIVATE_DNS_PORT = 853;

const SERVICES = [
  {name: 'Encrypted web (HTTPS)', icon: 'web', ports: [443, 8443]},
  {name: 'Web (HTTP)', icon: 'web', ports: [80, 8080]},
  {name: 'Name lookups (DNS)', icon: 'dns-outline', ports: [DNS_PORT]},
  {name: 'Private DNS', icon: 'dns-outline', ports: [PRIVATE_DNS_PORT]},
  {name: 'Setting the clock (NTP)', icon: 'clock-outline', ports: [123]},
  {name: 'Sending mail (SMTP)', icon: 'email-outline', ports: [465, 587]},
  {name: 'Reading mail (IMAP)', icon: 'email-outline', ports: [143, 993]},
  {name: 'Reading mail (POP3)', icon: 'email-outline', ports: [110, 995]},
  {name: 'Wi-Fi calling (IPsec)', icon: 'phone-outline', ports: [500, 4500]},
  {
    name: 'Calls (STUN, TURN)',
    icon: 'phone-outline',
    ports: [3478, 5349, 19302],
  },
  {name: 'Chat (XMPP)', icon: 'message-outline', ports: [5222, 5223]},
  {name: 'Push notifications', icon: 'bell-outline', ports: [5228, 5229, 5230]},
];

const SERVICES_BY_PORT = new Map(
  SERVICES.flatMap(service => service.ports.map(port => [port, service])),
);

/** Returns `{name, icon}` for a port that phones ordinarily use on the internet, else null. */
export const getStandardService = port => SERVICES_BY_PORT.get(port) ?? null;
