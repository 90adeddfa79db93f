import {distance as calculateEditDistance} from 'fastest-levenshtein';
import unhomoglyph from 'unhomoglyph';

const MAX_EDIT_DISTANCE = 2;

// U+2800, the blank Braille pattern, draws as a space but is not whitespace.
const WHITESPACE_RUN = /[\s\u2800]+/g;
const INVISIBLE_CHARACTER =
  /(?![\t-\r])[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const SEPARATOR = /[ .\p{Pd}\p{Pc}]/gu;

// unhomoglyph tries 6,000 alternatives per character, too slow for every scan on Hermes.
const prototypesByCharacter = new Map();

const getPrototype = character => {
  if (!prototypesByCharacter.has(character)) {
    prototypesByCharacter.set(character, unhomoglyph(character));
  }
  return prototypesByCharacter.get(character);
};

// Unicode Technical Standard 39, section 4: confusable strings have equal skeletons.
const buildSkeleton = text =>
  Array.from(text.normalize('NFKD'), getPrototype).join('');

/** The forms of `ssid` that `classifyLookalike` compares. */
export const buildSsidForms = ssid => {
  const visibleText = ssid
    .replace(INVISIBLE_CHARACTER, '')
    .replace(WHITESPACE_RUN, ' ')
    .trim();
  return {
    ssid,
    skeleton: buildSkeleton(visibleText),
    foldedSkeleton: buildSkeleton(visibleText.toLowerCase())
      .toLowerCase()
      .replace(SEPARATOR, ''),
  };
};

const isWithinEditDistance = (first, second) =>
  Math.abs(first.length - second.length) <= MAX_EDIT_DISTANCE &&
  calculateEditDistance(first, second) <= MAX_EDIT_DISTANCE;

/**
 * Returns the evidence type of an SSID that differs from a trusted one, or null.
 * `lacksProtection` says that it is open while the trusted network is protected.
 */
export const classifyLookalike = (forms, trustedForms, lacksProtection) => {
  if (forms.skeleton === trustedForms.skeleton) {
    return 'ssid_confusable';
  }
  if (forms.foldedSkeleton === trustedForms.foldedSkeleton) {
    return lacksProtection ? 'ssid_variant_open' : 'ssid_variant';
  }
  return lacksProtection && isWithinEditDistance(forms.ssid, trustedForms.ssid)
    ? 'ssid_similar_open'
    : null;
};
