export const PORTAL_ARTICLES = [
  {
    id: 'captive_portal',
    kind: 'captive_portal',
    icon: 'web-check',
    title: 'Wi-Fi sign-in pages',
    body: [
      'A captive portal is the page that public Wi-Fi shows before it lets you online. The network catches your first web request and sends you to its own page, where you accept terms, enter a code or pay.',
      'Anyone who sets up a hotspot can show such a page and make it look like the hotel’s, or like the sign-in of your e-mail. Its address and what it asks for tell you more than its logo.',
      'Picket follows the same path as your browser, but runs no scripts and fills in nothing. It can’t see a form that a script adds later, and a portal can show your browser a different page. A valid certificate means that the connection is private, not that the owner is honest.',
    ].join('\n\n'),
    fix: [
      'Ask the staff for the exact name of their Wi-Fi.',
      'Run Captive Portal Check before you type anything.',
      'Give only what the place needs, such as a room number or a voucher code.',
      'Never install an app, profile or certificate to get online.',
    ].join('\n'),
  },
  {
    id: 'portal_http',
    kind: 'portal_http',
    icon: 'lock-open-variant-outline',
    title: 'A sign-in page without https',
    body: [
      'This page, or the form on it, travels without encryption. On open Wi-Fi, anyone in range can record what you type, or change the page before it reaches you.',
      'Many older portals work this way, so it doesn’t prove an attack. Tapping “Accept” gives little away. A password or a card number is another matter.',
    ].join('\n\n'),
    fix: [
      'Don’t enter a card number, or a password that you use anywhere else.',
      'Use mobile data if the page won’t let you on without one.',
      'Once you’re online, run the check again. Picket closes this finding when a check passes.',
    ].join('\n'),
  },
  {
    id: 'portal_invalid_certificate',
    kind: 'portal_invalid_certificate',
    icon: 'certificate-outline',
    title: 'A sign-in page with an invalid certificate',
    body: [
      'A certificate is how a site proves that it is the one in the address. It must name that site, be within its dates and come from an authority that your phone trusts.',
      'This one failed at least one of those tests. The owner may have neglected it, or someone may be imitating the real page. From your phone the two look the same.',
    ].join('\n\n'),
    fix: [
      'Don’t sign in, and don’t continue past your browser’s warning.',
      'Check that the date and time on your phone are right.',
      'Forget the network in Wi-Fi settings, use mobile data and tell the staff.',
      'If you already entered a password, change it. If you entered a card, call your bank.',
    ].join('\n'),
  },
];
