export const DEVELOPER_ARTICLES = [
  {
    id: 'audit_developer_options',
    kind: 'audit_developer_options',
    icon: 'code-braces',
    title: 'What developer options change',
    body: [
      'Developer options are a hidden menu for people who build apps. On an iPhone the same thing is called Developer Mode.',
      'The menu is harmless in itself, but it holds switches that let a computer control the phone, fake its location or replace its software. If you didn’t turn it on, someone else may have had your phone.',
    ].join('\n\n'),
    fix: [
      'On Android, open Settings › System › Developer options and turn off the switch at the top.',
      'On an iPhone, open Settings › Privacy & Security and turn off Developer Mode.',
      'If you can’t find the menu, it is already off.',
    ].join('\n'),
  },
  {
    id: 'audit_usb_debugging',
    kind: 'audit_usb_debugging',
    icon: 'usb',
    title: 'The risk of USB debugging',
    body: [
      'USB debugging lets a computer install apps, copy files and record the screen through the charging cable.',
      'The phone asks before it trusts a new computer. One hurried tap at a public charging point is enough, though, and the phone can remember that answer.',
    ].join('\n\n'),
    fix: [
      'Open Settings › System › Developer options.',
      'Tap Revoke USB debugging authorisations, so that the phone forgets every computer.',
      'Turn off USB debugging.',
    ].join('\n'),
  },
  {
    id: 'audit_wireless_debugging',
    kind: 'audit_wireless_debugging',
    icon: 'cellphone-wireless',
    title: 'The risk of wireless debugging',
    body: [
      'Wireless debugging gives a paired computer the same control as USB debugging, over Wi-Fi. While it is on, the phone announces it to everyone on the network.',
      'A computer needs a code from your screen to pair. After that it can connect again without asking.',
    ].join('\n\n'),
    fix: [
      'Open Settings › System › Developer options › Wireless debugging.',
      'Under Paired devices, forget each computer that you don’t use.',
      'Turn off Wireless debugging.',
    ].join('\n'),
  },
];
