export const NFC_OBSTACLES = {
  missing: {
    code: 'nfc_missing',
    icon: 'nfc-variant-off',
    title: 'This device has no NFC reader',
    message:
      'Many tags have a QR code printed beside them. You can check that instead.',
    fix: null,
  },
  off: {
    code: 'nfc_off',
    icon: 'nfc-variant-off',
    title: 'NFC is off',
    message:
      'Turn it on, and come back here before you hold a tag near the phone.',
    fix: {label: 'Turn on NFC', settingsPage: 'nfc'},
  },
};

/** Why a read gave no tag, by the type of the reader's event. */
export const READ_PROBLEMS = {
  lost: {
    icon: 'nfc-search-variant',
    title: 'The tag moved away too soon',
    message: 'Hold it still against the phone for a second or two.',
  },
  timeout: {
    icon: 'timer-sand-complete',
    title: 'No tag found',
    message: 'Hold the top edge of your iPhone against the tag.',
  },
  error: {
    icon: 'alert-circle-outline',
    title: 'The NFC reader didn’t respond',
    message: 'Another app may be using it. Keep tags away until it works.',
  },
};
