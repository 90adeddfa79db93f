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
const buildSkeleton = text => {
  let skeleton = '';
  for (const character of text.normalize('NFKD')) {
    skeleton += getPrototype(character);
  }
  return skeleton;
};

/** The forms in which `ssid` equals its look-alikes. */
export const buildSsidForms = ssid => {
  const visibleText = ssid
    .replace(INVISIBLE_CHARACTER, '')
    .replace(WHITESPACE_RUN, ' ')
    .trim();
  return {
    skeleton: buildSkeleton(visibleText),
    foldedSkeleton: buildSkeleton(visibleText.toLowerCase())
      .toLowerCase()
      .replace(SEPARATOR, ''),
  };
};

const isWithinEditDistance = (first, second) =>
  Math.abs(first.length - second.length) <= MAX_EDIT_DISTANCE &&
  calculateEditDistance(first, second) <= MAX_EDIT_DISTANCE;

const classifyLookalike = ({ssid, forms, isOpen}, trustEntry) => {
  const {network, ssidForms, isProtected} = trustEntry;
  const lacksProtection = isOpen && isProtected;
  if (forms.skeleton === ssidForms.skeleton) {
    return 'ssid_confusable';
  }
  if (forms.foldedSkeleton === ssidForms.foldedSkeleton) {
    return lacksProtection ? 'ssid_variant_open' : 'ssid_variant';
  }
  return lacksProtection && isWithinEditDistance(ssid, network.ssid)
    ? 'ssid_similar_open'
    : null;
};

/**
 * Returns `findLookalikes(ssid, isOpen)`, which lists `{network, evidenceType}` for
 * each of `trustEntries` that an untrusted SSID resembles.
 */
export const createLookalikeFinder = trustEntries => {
  const trustedForms = new Set(
    trustEntries.flatMap(({ssidForms}) => Object.values(ssidForms)),
  );

  return (ssid, isOpen) => {
    const forms = buildSsidForms(ssid);
    // Most rows end here: only an open one needs its distance to every trusted SSID.
    if (
      !isOpen &&
      !trustedForms.has(forms.skeleton) &&
      !trustedForms.has(forms.foldedSkeleton)
    ) {
      return [];
    }
    const candidate = {ssid, forms, isOpen};
    const lookalikes = [];
    for (const trustEntry of trustEntries) {
      const evidenceType = classifyLookalike(candidate, trustEntry);
      if (evidenceType) {
        lookalikes.push({network: trustEntry.network, evidenceType});
      }
    }
    return lookalikes;
  };
};
