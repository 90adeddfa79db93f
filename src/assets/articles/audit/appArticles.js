export const APP_ARTICLES = [
  {
    id: 'audit_accessibility',
    kind: 'audit_accessibility',
    icon: 'human',
    title: 'Apps that can read your screen',
    body: [
      'Accessibility access exists for tools such as screen readers. An app that has it can see what is on the screen, including what you type, and can tap buttons for you.',
      'Some password managers and automation apps use it for good reasons. Spyware and apps that steal bank logins rely on it too. Picket can’t tell them apart, so it lists them and takes no points.',
    ].join('\n\n'),
    fix: [
      'Open Settings › Accessibility and look under Downloaded or Installed apps.',
      'Turn off each one that you don’t recognise or no longer use.',
      'If you think someone is watching you, get advice from another device first. Removing their app can alert them.',
    ].join('\n'),
  },
  {
    id: 'audit_device_admins',
    kind: 'audit_device_admins',
    icon: 'shield-account-outline',
    title: 'Apps that can manage your phone',
    body: [
      'A device admin can be allowed to lock the phone, erase it or set rules for it, and can’t be uninstalled until you take that right away. On an iPhone, a management profile does the same job.',
      'Find-my-phone services and employers use this. Harmful apps use it to make themselves hard to remove.',
    ].join('\n\n'),
    fix: [
      'On Android, search Settings for “Device admin apps”. On an iPhone, open Settings › General › VPN & Device Management.',
      'Turn off or remove what you don’t recognise. On a work phone, ask your IT team first.',
      'Uninstall the app once it is no longer an admin.',
    ].join('\n'),
  },
  {
    id: 'audit_sideloaded_apps',
    kind: 'audit_sideloaded_apps',
    icon: 'package-down',
    title: 'Apps from outside a store',
    body: [
      'A sideloaded app was installed from a file, a link or a computer instead of an app store. No store has reviewed that copy, and it may never get updates.',
      'That is fine for an app that you fetched from its maker yourself. Apps copied over from an old phone, or from a store that Picket doesn’t know, can show up here too.',
    ].join('\n\n'),
    fix: [
      'Uninstall each app that you don’t remember installing.',
      'If an app is in your phone’s store, install it from there instead.',
      'On Android, search Settings for “Install unknown apps” and turn it off for every app. On an iPhone, remove unknown developers in Settings › General › VPN & Device Management.',
    ].join('\n'),
  },
  {
    id: 'audit_app_permissions',
    kind: 'audit_app_permissions',
    icon: 'key-chain-variant',
    title: 'Reviewing app permissions',
    body: [
      'A map needs your location and a chat app needs the microphone. Permissions like these are ordinary, and they cost no points.',
      'Look for the ones that don’t fit, such as a game that reads your text messages or a torch that knows where you are. Picket warns only when a sideloaded app has a sensitive permission.',
    ].join('\n\n'),
    fix: [
      'On Android, search Settings for “Permission manager”. On an iPhone, open Settings › Privacy & Security.',
      'Start with location, microphone and camera, and take away what an app doesn’t need. It will ask again if it does.',
      'Allow location only while you are using the app.',
      'Uninstall apps that you no longer use.',
    ].join('\n'),
  },
];
