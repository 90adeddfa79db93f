export const HONEYPOT_ARTICLES = [
  {
    id: 'honeypot_hit',
    kind: 'honeypot_hit',
    icon: 'beehive-outline',
    title: 'A device probed your phone',
    body: [
      'A device on the same network connected to one of your decoys. Nothing advertises a decoy, so the device was trying ports to see what answers.',
      'The cause is often harmless: a router’s security feature, antivirus software, an IT department’s inventory tool or a network scanner that someone ran. Malware also does this when it looks for the next device to infect, and so does a stranger exploring public Wi-Fi.',
      'The decoy sent nothing back and gave no access to your phone. The risk is to other devices on the network, which may have real services on the same ports.',
    ].join('\n\n'),
    fix: [
      'Open the honeypot log to see which device connected and what it sent.',
      'If you ran the scan, or it is a security tool you know, ignore the finding. Picket then alerts only if it tries another decoy.',
      'If it is a camera, TV or other gadget of yours, unplug it, reset it and update its software.',
      'If you don’t recognise it on your own network, change the Wi-Fi password.',
      'On public Wi-Fi, leave the network or switch off file sharing on your other devices.',
    ].join('\n'),
  },
  {
    id: 'honeypot',
    kind: 'honeypot',
    icon: 'beehive-outline',
    title: 'How decoys catch scanners',
    body: [
      'Anyone who wants to break into devices on a network first has to find them, usually by trying well-known ports on every address. A decoy opens one of those ports on your phone. Ordinary devices have no reason to use it, so a connection is worth a look.',
      'Picket notes who connected and the first 64 bytes that they sent, and hangs up within 5 seconds. It never answers. Decoys listen only on Wi-Fi, never on mobile data.',
      'On Android they listen while Picket is closed and after a restart. On an iPhone they listen only while Picket is open. An empty log doesn’t prove that a network is safe: someone who only eavesdrops, or tries other ports, never touches a decoy.',
    ].join('\n\n'),
    fix: [
      'Add two or three of the suggested ports.',
      'Allow notifications, so that an alert reaches you at once.',
      'To test a decoy, open its address in a browser on another device on the same Wi-Fi.',
      'If the test isn’t logged, the network may keep its devices apart, or a VPN may block local connections.',
    ].join('\n'),
  },
];
