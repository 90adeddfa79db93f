export const NFC_ARTICLES = [
  {
    id: 'nfc_tags',
    kind: 'nfc_tags',
    icon: 'nfc-variant',
    title: 'What an NFC tag can do',
    body: [
      'An NFC tag is a small chip in a sticker, poster or card. It holds records: a link, some text, a Wi-Fi password, a contact, or the name of an app to start. An unlocked Android phone may act on them as soon as it touches the tag.',
      'Anyone can cover a real tag with their own, or rewrite one that isn’t locked. The title on a tag is only a claim, and its UID can be copied, so neither proves who made it.',
      'While Picket’s NFC Reader is scanning, tags go to Picket alone and nothing opens by itself. Picket never writes to a tag, and doesn’t read the private data on bank cards, passports or door keys.',
    ].join('\n\n'),
    fix: [
      'Open NFC Reader before you bring the phone near an unknown tag.',
      'Check the site or app name in every record.',
      'Move the phone away from the tag before you leave the screen.',
      'Lock your own tags before you put them in a public place.',
    ].join('\n'),
  },
];
