export const BLUETOOTH_ARTICLES = [
  {
    id: 'bluetooth',
    kind: 'bluetooth',
    icon: 'bluetooth',
    title: 'What Bluetooth gives away',
    body: [
      'Low Energy devices such as watches, earbuds and sensors announce themselves up to several times a second. Anyone nearby can read the name, the maker and sometimes the readings, without pairing.',
      'Classic devices such as speakers and cars answer only while they are visible for pairing. One that always shows up may let a stranger pair with it.',
      'A long list of unnamed devices is normal. Phones and laptops leave out their name and change their address every few minutes so that they can’t be followed, which means one device can appear more than once.',
    ].join('\n\n'),
    fix: [
      'Rename any device of yours that broadcasts your name.',
      'Take speakers, TVs and cars out of pairing mode once they are paired.',
      'Decline pairing requests that you didn’t start.',
      'Remove old pairings in Bluetooth settings, and keep your devices updated.',
    ].join('\n'),
  },
  {
    id: 'bluetooth_tracker',
    kind: 'bluetooth_tracker',
    icon: 'tag-outline',
    title: 'An item tracker is nearby',
    body: [
      'Tags such as AirTag, Tile and SmartTag let passing phones report where they are. Some earbuds, phones and laptops send the same signal. In a public place, nearly all of them belong to the people around you.',
      'A tracker is a concern only if it isn’t yours and stays with you as you move. Picket sees trackers only while you scan and doesn’t know every kind, so a scan without one is no guarantee.',
    ].join('\n\n'),
    fix: [
      'Scan again somewhere else, away from other people. The same tracker may come back under a new address.',
      'If one is still close, open it during a scan and walk around. The signal line rises as you get nearer.',
      'Turn on your phone’s own unknown tracker alerts, which keep watch all day.',
      'If you find a tracker and feel unsafe, go to a public place and call the police. Keep the tracker as evidence.',
    ].join('\n'),
  },
];
