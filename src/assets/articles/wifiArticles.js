const OPEN_ROUTER_SETTINGS_STEP =
  'If the router is yours, open its app or settings page. The address is usually printed on its label.';

export const WIFI_ARTICLES = [
  {
    id: 'wifi_open',
    kind: 'wifi_open',
    icon: 'lock-open-variant-outline',
    title: 'Wi-Fi without a password',
    body: [
      'An open network doesn’t encrypt what travels between your phone and the router. Anyone in range can see which sites you visit, and read whatever an app sends unprotected. A sign-in page that appears after you join doesn’t change that.',
      'Sites and apps that use https still keep their contents private, and most do. The bigger risk is a copy: anyone can set up an open network with the same name, and your phone may join it by itself.',
      'Enhanced Open, also called OWE, adds encryption without a password. It stops people listening in, but it can’t prove who runs the network.',
    ].join('\n\n'),
    fix: [
      'On someone else’s network, use mobile data or a VPN you trust for anything sensitive, and never tap past a certificate warning.',
      'Switch off auto-join for the network, or forget it when you leave.',
      OPEN_ROUTER_SETTINGS_STEP,
      'Set the Wi-Fi security to WPA3, or WPA2/WPA3 if you have older devices, and choose a long password.',
    ].join('\n'),
  },
  {
    id: 'wifi_wep',
    kind: 'wifi_wep',
    icon: 'lock-alert-outline',
    title: 'WEP encryption is broken',
    body: [
      'WEP was the first way to protect Wi-Fi, and it has been broken since 2001. Free tools work out the password in minutes, however long it is.',
      'Whoever has it can read your traffic and reach every device on the network. Treat a WEP network as if it had no password.',
    ].join('\n\n'),
    fix: [
      'Use mobile data or another network until this is fixed.',
      OPEN_ROUTER_SETTINGS_STEP,
      'Set the Wi-Fi security to WPA3 or WPA2, and choose a new password.',
      'If the router offers neither, replace it.',
    ].join('\n'),
  },
  {
    id: 'wifi_wpa',
    kind: 'wifi_wpa',
    icon: 'lock-clock',
    title: 'The original WPA is outdated',
    body: [
      'The first version of WPA was a stopgap for routers built for WEP. Its encryption, TKIP, has weaknesses that let someone nearby read or forge some traffic. It also slows the network down.',
      'Many routers offer a mixed WPA/WPA2 mode. Your phone picks WPA2 there, so the risk is smaller, but traffic sent to all devices at once may still use the old encryption. Almost nothing made since 2006 needs it.',
    ].join('\n\n'),
    fix: [
      OPEN_ROUTER_SETTINGS_STEP,
      'Set the Wi-Fi security to WPA3, WPA2/WPA3 or WPA2 with AES. Avoid any choice that mentions TKIP.',
      'Reconnect your devices and run the grade again.',
      'If the network isn’t yours, tell its owner and use mobile data for anything sensitive.',
    ].join('\n'),
  },
  {
    id: 'wifi_wps',
    kind: 'wifi_wps',
    icon: 'dialpad',
    title: 'WPS can give away your password',
    body: [
      'Wi-Fi Protected Setup, or WPS, lets a device join when you press a button on the router or type an eight-digit PIN.',
      'Routers check that PIN in two halves, so about 11,000 guesses are enough, and some give it away much faster. A correct PIN reveals your Wi-Fi password, however strong it is.',
      'Picket can see that WPS is on, but not whether your router accepts a PIN or limits guesses.',
    ].join('\n\n'),
    fix: [
      OPEN_ROUTER_SETTINGS_STEP,
      'Find WPS under the wireless or advanced settings and switch it off for every band. Connected devices stay connected.',
      'If you see devices that you don’t know in Network Sweep, change the Wi-Fi password too.',
    ].join('\n'),
  },
  {
    id: 'wifi_congestion',
    kind: 'wifi_congestion',
    icon: 'chart-bar',
    title: 'Crowded Wi-Fi channels',
    body: [
      'Networks on the same channel take turns to send, so a crowded channel feels slow even with a strong signal. It isn’t a security problem and costs no points.',
      'Picket calls up to 2 networks low congestion, 3 to 5 medium, and 6 or more high. On 2.4 GHz, neighbouring channels overlap, so networks up to two channels away count too. Channels 1, 6 and 11 are the ones that stay clear of each other.',
      'A scan counts networks, not how busy they are. One neighbour streaming video can slow you more than five idle ones.',
    ].join('\n\n'),
    fix: [
      'Stand where the Wi-Fi feels slow and open Channels in Wi-Fi Survey.',
      'Use 5 or 6 GHz where your devices allow it. Those bands have far more room.',
      OPEN_ROUTER_SETTINGS_STEP,
      'Choose the quietest channel that the router offers, then scan again to compare.',
    ].join('\n'),
  },
];
