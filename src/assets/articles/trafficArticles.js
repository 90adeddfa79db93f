export const TRAFFIC_ARTICLES = [
  {
    id: 'traffic_monitor',
    kind: 'traffic_monitor',
    icon: 'swap-vertical',
    title: 'How Traffic Monitor works',
    body: [
      'Android lets only a VPN app see the connections of other apps, so Picket opens a VPN that begins and ends on this phone. There is no server. Everything is passed on unchanged, and nothing is blocked or decrypted. It doesn’t hide your address or protect you on public Wi-Fi.',
      'Picket names a destination from what is sent in the clear: the name at the start of an encrypted connection (SNI), the Host line of an unencrypted web request, or an earlier name lookup (DNS). It keeps the name, address, port, time and app, and never the content.',
      'Some rows show only an address. Private DNS and a browser’s secure DNS encrypt lookups, and some apps use no name at all. Android makes lookups on behalf of apps, so those are listed under the system.',
      'Picket’s own traffic, pings and connections that other devices make to this phone aren’t listed. Calls and downloads may reconnect when monitoring starts or stops.',
    ].join('\n\n'),
    fix: [
      'Start a first session and use your phone as usual for a while. That is your baseline.',
      'To check one app, start a new session, open only that app, then choose By app.',
      'Look through Flagged for anything that you can’t explain.',
      'Stop monitoring when you are done, and switch your own VPN back on if you use one.',
    ].join('\n'),
  },
  {
    id: 'traffic_flags',
    kind: 'traffic_flags',
    icon: 'flag-outline',
    title: 'What to do about a flagged connection',
    body: [
      'A flag means unusual, not harmful. It never lowers your grade, and Picket doesn’t block the connection.',
      '“Never seen before” marks a site or address that no earlier session contacted. Names under one domain, such as mail.example.com and www.example.com, count as one. The first session has nothing to compare with, so it never raises this flag.',
      '“Unusual port” marks a connection to the internet on a port that the web, mail, calls and notifications don’t normally use. “Sudden burst” marks new destinations after the first 100 within one minute.',
    ].join('\n\n'),
    fix: [
      'Ask whether the app has a reason to connect. A game on its own port is normal, and a flashlight is not.',
      'Open the app’s other connections and look for a pattern, such as one address every few minutes.',
      'If you can’t explain it, take away the app’s permissions or uninstall it.',
      'Run another session to check that the connection is gone.',
    ].join('\n'),
  },
];
