import {distance as calculateEditDistance} from 'fastest-levenshtein';
import unhomoglyph from 'unhomoglyph';

import {memoize} from '../collections/memoize';

const MAX_EDIT_DISTANCE = 2;
const MAX_CACHED_SSID_COUNT = 5000;

// U+2800, the blank Braille pattern, draws as a space but is not whitespace.
const WHITESPACE_RUN = /[\s\u2800]+/g;
const INVISIBLE_CHARACTER =
  /(?![\t-\r])[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const SEPARATOR = /[ .\p{Pd}\p{Pc}]/gu;

// unhomoglyph tries 6,000 alternatives per character, too slow for every scan on Hermes.
const getPrototype = memoize(unhomoglyph);

// Unicode Technical Standard 39, section 4: confusable strings have equal skeletons.
const buildSkeleton = text => {
  let skeleton = '';
  for (const character of text.normalize('NFKD')) {
    skeleton += getPrototype(character);
  }
  return skeleton;
};

const buildSsidForms = ssid => {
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

// Consecutive scans list mostly the same names.
const formsBySsid = new Map();

/** The forms in which `ssid` equals its look-alikes. */
export const getSsidForms = ssid => {
  if (formsBySsid.size >= MAX_CACHED_SSID_COUNT) {
    formsBySsid.clear();
  }
  if (!formsBySsid.has(ssid)) {
    formsBySsid.set(ssid, buildSsidForms(ssid));
  }
  return formsBySsid.get(ssid);
};

/** Splits `ssid` so that `MAX_EDIT_DISTANCE` edits leave at least one segment intact. */
export const splitIntoSegments = ssid => {
  const segmentCount = MAX_EDIT_DISTANCE + 1;
  const getOffset = index => Math.floor((index * ssid.length) / segmentCount);
  return Array.from({length: segmentCount}, (_, index) =>
    ssid.slice(getOffset(index), getOffset(index + 1)),
  );
};

// The first two conditions are cheap, and reject most pairs.
const isWithinEditDistance = (ssid, {network, ssidSegments}) =>
  Math.abs(ssid.length - network.ssid.length) <= MAX_EDIT_DISTANCE &&
  ssidSegments.some(segment => ssid.includes(segment)) &&
  calculateEditDistance(ssid, network.ssid) <= MAX_EDIT_DISTANCE;

const classifyLookalike = ({ssid, forms, isOpen}, trustEntry) => {
  const {ssidForms, isProtected} = trustEntry;
  const lacksProtection = isOpen && isProtected;
  if (forms.skeleton === ssidForms.skeleton) {
    return 'ssid_confusable';
  }
  if (forms.foldedSkeleton === ssidForms.foldedSkeleton) {
    return lacksProtection ? 'ssid_variant_open' : 'ssid_variant';
  }
  return lacksProtection && isWithinEditDistance(ssid, trustEntry)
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
    const forms = getSsidForms(ssid);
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
