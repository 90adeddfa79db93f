export const MONITOR_ARTICLES = [
  {
    id: 'monitors',
    kind: 'monitors',
    icon: 'shield-sync-outline',
    title: 'Why checks can run late',
    body: [
      'A monitor repeats one of Picket’s checks on a schedule. While Picket is closed, your phone decides when it may wake up: about every 15 minutes at best, and less often when the phone lies still or saves battery.',
      'Some Android phones stop background apps altogether, and a force-stopped app stays off until you open it. An iPhone wakes Picket only now and then, and never in Low Power Mode or after you swipe Picket away.',
      'A missed check runs once as soon as it can. A check that couldn’t run is marked “Skipped” with the reason, and never counts as all clear.',
    ].join('\n\n'),
    fix: [
      'On Android, set Picket’s battery use to “Unrestricted”.',
      'On Android, allow location all the time, so that Wi-Fi checks carry on after a restart.',
      'On an iPhone, switch on Background App Refresh for Picket.',
      'Open Picket after joining a network that you aren’t sure about.',
    ].join('\n'),
  },
  {
    id: 'guardian',
    kind: 'guardian',
    icon: 'shield-check-outline',
    title: 'When Guardian reports a change',
    body: [
      'On a network you trust, Guardian first learns which devices belong there. After that it tells you about a device it has never seen, a newly opened port, a device that turns risky, and a different router, DNS server or Wi-Fi security. Anywhere, it warns you when you join Wi-Fi with no password.',
      'Most changes are harmless: a guest’s phone, a software update, a new router. A phone that changes its private address can also look new. A change that nobody can explain deserves a closer look.',
    ].join('\n\n'),
    fix: [
      'Open the change in the timeline to see the device or the finding.',
      'If you recognise the device, name it and mark it as known.',
      'If you don’t, look for it in your router’s device list and change the Wi-Fi password.',
      'If the router or DNS server changed and you didn’t do it, leave the network and check the router’s settings.',
    ].join('\n'),
  },
];
