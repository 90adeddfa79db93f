export const EXPOSURE_ARTICLES = [
  {
    id: 'exposure_password',
    kind: 'exposure_password',
    icon: 'key-alert-outline',
    title: 'Your password has leaked',
    body: [
      'This password is on a list taken from a hacked website. Criminals feed such lists to programs that try each entry on e-mail, shopping and banking accounts.',
      'It doesn’t matter whether the password leaked from your account or from a stranger who chose the same one. Once it is on the list it is easy to guess, however long it is. Adding a digit or a capital doesn’t rescue it.',
      'Picket never saves a password, so it can’t remind you which one you checked. One finding stands for all the leaked passwords that you have tried.',
    ].join('\n\n'),
    fix: [
      'Change it on every account that uses it. Start with your e-mail and your bank.',
      'Give each account its own password. A password manager makes and remembers them.',
      'Turn on two-step sign-in or a passkey where you can.',
      'Sign out of devices that you don’t recognise, then mark the finding resolved.',
    ].join('\n'),
  },
  {
    id: 'exposure_email',
    kind: 'exposure_email',
    icon: 'email-alert-outline',
    title: 'Your e-mail address was in a breach',
    body: [
      'A company that held your e-mail address lost control of its customer records. That doesn’t mean that anyone has been inside your mailbox.',
      'The risk depends on what leaked with the address. A password opens every account where you reused it. A name, phone number or purchase makes a scam message look real.',
      'A breach can’t be undone, so the address will show up again if you check it later. Ignore the finding once you have dealt with it, and Picket reopens it only when a check turns up a new breach.',
    ].join('\n\n'),
    fix: [
      'Change your password on each site in the list.',
      'Change it on any other account where you used the same one.',
      'Turn on two-step sign-in for your e-mail account.',
      'Distrust messages that quote your details. Go to the site yourself instead of tapping their links.',
    ].join('\n'),
  },
];
