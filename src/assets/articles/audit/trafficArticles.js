export const TRAFFIC_ARTICLES = [
  {
    id: 'audit_user_certificates',
    kind: 'audit_user_certificates',
    icon: 'certificate-outline',
    title: 'What an added certificate can do',
    body: [
      'Your phone comes with a list of authorities that vouch for secure websites. Adding a certificate puts someone new on that list. They can then pose as any site to your browser, and to other apps that accept added certificates.',
      'Employers, schools and some ad blockers add one on purpose. A café, hotel or airport has no good reason to ask you to install one.',
    ].join('\n\n'),
    fix: [
      'On Android, search Settings for “Trusted credentials” and open the User tab. On an iPhone, open Settings › General › VPN & Device Management.',
      'Remove each certificate or profile that you don’t recognise. On a work phone, ask your IT team first.',
      'If you removed one that you never agreed to, change the passwords that you used on this phone.',
    ].join('\n'),
  },
  {
    id: 'audit_proxy',
    kind: 'audit_proxy',
    icon: 'swap-horizontal',
    title: 'What a proxy can see',
    body: [
      'A proxy is a server that fetches web pages on your phone’s behalf. It learns every site you visit, and it can read or change pages that aren’t encrypted.',
      'Offices, schools, VPN apps and some mobile carriers set one on purpose. A proxy usually belongs to one connection, so this result can change when you switch networks.',
    ].join('\n\n'),
    fix: [
      'Open Wi-Fi settings and tap the network that you are on.',
      'On Android, edit the network and set Proxy to None under Advanced options. On an iPhone, set Configure Proxy to Off.',
      'If none is set there, look in your VPN app.',
      'If your workplace or carrier needs the proxy, ignore the finding in Picket.',
    ].join('\n'),
  },
];
