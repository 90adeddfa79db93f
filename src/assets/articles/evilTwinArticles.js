export const EVIL_TWIN_ARTICLES = [
  {
    id: 'evil_twin',
    kind: 'evil_twin',
    icon: 'wifi-strength-4-alert',
    title: 'Evil twins: networks that imitate yours',
    body: [
      'An evil twin is a Wi-Fi access point that uses the name of a network you know. Anyone can give a hotspot any name, and phones tend to pick the strongest signal. Whoever runs the copy can see which sites you visit, read anything that isn’t encrypted and show you fake sign-in pages.',
      'Picket remembers the address and security of each access point you trust. It raises the alarm when the name appears with another address or weaker security, when a trusted address is on two channels at once, when the gateway or DNS changes, and when a name only looks like yours.',
      'Not every alarm is an attack. A new mesh point, an extender or a replaced router also has an address that Picket hasn’t seen. Only you, or whoever runs the network, can tell which it is.',
    ].join('\n\n'),
    fix: [
      'Don’t join the suspect. If you are on it, turn Wi-Fi off and use mobile data.',
      'Compare its address with the label or app of your own equipment, or ask whoever runs the network. If it belongs there, tap “It’s mine”.',
      'If you typed a password while connected to it, change that password from another network.',
      'If nobody knows the device, share the evidence with the network’s owner. “Find it by signal” helps to locate it.',
    ].join('\n'),
  },
  {
    id: 'evil_twin_limits',
    kind: 'evil_twin_limits',
    icon: 'bell-ring-outline',
    title: 'What the evil-twin alarm can’t see',
    body: [
      'A copy with the same address, channel and security as the real access point looks identical to every phone. So a quiet alarm means that no difference was found, not that a network is safe.',
      'Android limits how often apps scan: four times in two minutes while Picket is open, and as rarely as twice an hour while it is closed. A copy that appears briefly can be missed.',
      'An iPhone shows apps only the network it has joined. There, Picket can warn you after you connect to a copy, but not before.',
    ].join('\n\n'),
    fix: [
      'Trust a network at a time when you are sure of it. A copy that is already there could be approved by mistake.',
      'In a home or office with several access points, use “Add by walking” once.',
      'Fix anything listed on the Trusted tab, then send yourself a test alarm.',
      'On public Wi-Fi, never continue past a certificate warning.',
    ].join('\n'),
  },
];
