export const HOST_ARTICLES = [
  {
    id: 'host_risky',
    kind: 'host_risky',
    icon: 'lan-disconnect',
    title: 'A risky device on your network',
    body: [
      'Picket gives every device a risk score: 30 points for Telnet, 20 for file sharing or remote desktop, 15 if its maker is unknown and 10 if it is new. At 50 or more, the device is flagged.',
      'A flag doesn’t mean that the device has been broken into. It means that anyone on this network can reach services that are often used to break in. Old cameras, video recorders and storage boxes are the usual cases.',
      'On a network that isn’t yours, you can’t fix the device. Tell the owner, and keep sharing switched off on your own devices while you’re there.',
    ].join('\n\n'),
    fix: [
      'Work out which device it is. Your router’s device list shows the same IP address, often with a name.',
      'In the device’s settings, turn off Telnet, and any file sharing or remote desktop that you don’t use.',
      'Install its latest update and replace the password it came with.',
      'If it can’t be fixed, move it to a guest network or unplug it.',
      'Rescan the device. Picket closes the finding once its score is below 50.',
    ].join('\n'),
  },
  {
    id: 'host_telnet',
    kind: 'host_telnet',
    icon: 'console',
    title: 'Why Telnet is unsafe',
    body: [
      'Telnet is an old way to control a device from a distance. It has no encryption, so a password typed into it can be read on the way.',
      'Many devices that ship with Telnet also ship with a well-known password. Malware on any computer in the same network can try those passwords in seconds.',
    ].join('\n\n'),
    fix: [
      'Open the device’s app or settings page and turn off Telnet. It may be listed under “remote management”.',
      'If you need remote control, use SSH or HTTPS instead.',
      'Change the device’s password and install its latest update.',
      'Rescan the device to confirm that port 23 is closed.',
    ].join('\n'),
  },
  {
    id: 'host_new',
    kind: 'host_new',
    icon: 'new-box',
    title: 'A new device joined your network',
    body: [
      'The first full sweep of a network records what is normally there. A device that turns up after that counts as new until the following sweep. One that was only asleep or away doesn’t.',
      'Most new devices are a guest’s phone or something you just bought. Phones and laptops also change their addresses for privacy, which can make a familiar one look new. A new device costs points only on a network that you trust.',
    ].join('\n\n'),
    fix: [
      'Open the device in Picket and look at its name, maker and services.',
      'If you recognise it, give it a name and turn on “I know this device”.',
      'If you don’t, change your Wi-Fi password and turn off WPS on your router.',
      'Give visitors a guest network, so that they stay apart from your own devices.',
    ].join('\n'),
  },
];
