// The file name is required: Node resolves "punycode" to its deprecated module.
import punycode from 'punycode/punycode.js';
import {URL} from 'whatwg-url-minimum';

const SCRIPTLESS_CHARACTERS = /[\p{Script=Common}\p{Script=Inherited}]/gu;

const SCRIPT_PATTERNS = Object.entries({
  latin: /\p{Script=Latin}/u,
  cyrillic: /\p{Script=Cyrillic}/u,
  greek: /\p{Script=Greek}/u,
  armenian: /\p{Script=Armenian}/u,
  georgian: /\p{Script=Georgian}/u,
  cherokee: /\p{Script=Cherokee}/u,
  hebrew: /\p{Script=Hebrew}/u,
  arabic: /\p{Script=Arabic}/u,
  devanagari: /\p{Script=Devanagari}/u,
  thai: /\p{Script=Thai}/u,
  han: /\p{Script=Han}/u,
  kana: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  hangul: /\p{Script=Hangul}/u,
  bopomofo: /\p{Script=Bopomofo}/u,
});

// Unicode Technical Standard 39, section 5.2: Japanese, Korean and Chinese text.
const ALLOWED_SCRIPT_SETS = [
  ['latin', 'han', 'kana'],
  ['latin', 'han', 'hangul'],
  ['latin', 'han', 'bopomofo'],
];

const getScript = character =>
  SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ??
  'other';

const isMixedScriptLabel = label => {
  const letters = label.replace(SCRIPTLESS_CHARACTERS, '');
  const scripts = [...new Set(Array.from(letters, getScript))];
  return (
    scripts.length > 1 &&
    !ALLOWED_SCRIPT_SETS.some(allowedScripts =>
      scripts.every(script => allowedScripts.includes(script)),
    )
  );
};

export const hasMixedScripts = unicodeHost =>
  unicodeHost.split('.').some(isMixedScriptLabel);

/** Returns the Unicode form of an ASCII `host`, or null if its Punycode is invalid. */
export const decodeHost = host => {
  try {
    const unicodeHost = punycode.toUnicode(host);
    const isRoundTrip = URL.parse(`https://${unicodeHost}`)?.hostname === host;
    return isRoundTrip ? unicodeHost : null;
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
};
