export const PROTECTION_ARTICLES = [
  {
    id: 'audit_screen_lock',
    kind: 'audit_screen_lock',
    icon: 'lock-outline',
    title: 'Why your phone needs a screen lock',
    body: [
      'Your phone is signed in to your e-mail, and it receives the codes that reset your other passwords. Without a lock, whoever finds or steals it gets all of that.',
      'The lock also guards the key that encrypts your files. A fingerprint or your face makes unlocking quick, but the PIN behind it is what does the protecting.',
    ].join('\n\n'),
    fix: [
      'On Android, open Settings › Security and choose Screen lock. On an iPhone, open Settings › Face ID & Passcode.',
      'Choose a password, or a PIN of at least six digits. Avoid birthdays and repeated digits.',
      'Set the screen to lock after a minute or less.',
    ].join('\n'),
  },
  {
    id: 'audit_encryption',
    kind: 'audit_encryption',
    icon: 'shield-key-outline',
    title: 'How encryption protects a lost phone',
    body: [
      'Encryption scrambles everything stored on the phone. Without it, someone with the right tools can copy your photos and messages without ever unlocking the screen.',
      'Every iPhone, and nearly every Android phone sold since 2019, is encrypted from the start. It only keeps people out once you set a screen lock.',
    ].join('\n\n'),
    fix: [
      'Set a screen lock. On an iPhone or a recent Android phone, that is all it takes.',
      'On an older Android phone, back it up, plug it in and choose Encrypt phone in Settings › Security.',
      'If Android offers Secure start-up, turn it on, so that your PIN replaces the factory password.',
      'If the phone can’t be encrypted, keep sensitive accounts off it.',
    ].join('\n'),
  },
  {
    id: 'audit_patch_age',
    kind: 'audit_patch_age',
    icon: 'update',
    title: 'Why security updates matter',
    body: [
      'Flaws in phone software are found and published every month. Each security update closes the latest ones. Until you install it, anyone can look up how to attack your phone.',
      'Picket warns when an Android phone’s last security update is more than six months old. If no newer one is offered, the maker may have stopped supporting the model.',
    ].join('\n\n'),
    fix: [
      'Connect to Wi-Fi that you trust, and plug the phone in.',
      'On Android, search Settings for “update”. On an iPhone, open Settings › General › Software Update.',
      'Install what is offered, restart, and look again. Updates sometimes come one at a time.',
      'If the phone gets no more updates, plan to replace it, and do your banking elsewhere.',
    ].join('\n'),
  },
  {
    id: 'audit_backup',
    kind: 'audit_backup',
    icon: 'cloud-upload-outline',
    title: 'Keeping a safe backup',
    body: [
      'A backup lets you erase a lost or infected phone without losing what is on it. It is also a second copy of your data, so the account that holds it needs as much care as the phone.',
      'Neither Android nor iOS tells apps whether backup is on. On Android, Picket can list the apps that allow their data to be included.',
    ].join('\n\n'),
    fix: [
      'On Android, search Settings for “Backup”. On an iPhone, open Settings, tap your name, then iCloud › iCloud Backup.',
      'Check that backup is on, that the last one is recent, and that the account is yours.',
      'Turn on two-step verification for that account.',
    ].join('\n'),
  },
  {
    id: 'audit_hardware',
    kind: 'audit_hardware',
    icon: 'chip',
    title: 'Which hardware Picket uses',
    body: [
      'Picket surveys networks with Wi-Fi, finds nearby devices with Bluetooth, reads tags with NFC and scans QR codes with the camera.',
      'A phone that lacks one of them is no less secure, and loses no points. Only the tool that needs it is turned off. iOS doesn’t let apps scan for Classic Bluetooth devices.',
    ].join('\n\n'),
    fix: [
      'If a feature is available but its tool won’t start, check that it is switched on and that airplane mode is off.',
      'Check in Settings that Picket has the permission that the tool asks for.',
    ].join('\n'),
  },
];
