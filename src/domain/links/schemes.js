const WEB_SCHEMES = ['http', 'https'];

// These run code, read local data, or start or install an app.
const BLOCKED_SCHEMES = [
  'about',
  'android-app',
  'blob',
  'chrome',
  'content',
  'data',
  'file',
  'filesystem',
  'intent',
  'itms-services',
  'jar',
  'javascript',
  'vbscript',
  'view-source',
];

// An allowlist: the app hands no other scheme to the system.
const OPENABLE_SCHEMES = [
  ...WEB_SCHEMES,
  'geo',
  'mailto',
  'sms',
  'smsto',
  'tel',
];

// URL Standard, section 4.4: parsers drop these characters before reading a scheme.
const IGNORED_CHARACTERS = /^[\p{Cc}\s]+|[\t\n\r]/gu;
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):/i;

/** Returns the lowercase scheme that a browser would read from `text`, or null. */
export const readScheme = text =>
  SCHEME_PATTERN.exec(
    text.replace(IGNORED_CHARACTERS, ''),
  )?.[1].toLowerCase() ?? null;

export const isWebScheme = scheme => WEB_SCHEMES.includes(scheme);

export const isBlockedScheme = scheme => BLOCKED_SCHEMES.includes(scheme);

export const isOpenableScheme = scheme => OPENABLE_SCHEMES.includes(scheme);
