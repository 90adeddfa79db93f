// "unknown" has no rank, so it is neither weaker nor stronger than another mode.
const MODE_RANKS = {open: 0, wep: 1, wpa: 2, wpa2: 3, wpa3: 4};
const OWE_RANKS = {no: 0, transition: 1, only: 2};

export const isWeakerMode = (mode, expectedMode) =>
  mode !== 'unknown' &&
  expectedMode !== 'unknown' &&
  MODE_RANKS[mode] < MODE_RANKS[expectedMode];

/** The fields of a parsed security profile that the detector stores and compares. */
export const pickProfile = ({
  strongestMode,
  weakestMode,
  authentication,
  owe,
}) => ({strongestMode, weakestMode, authentication, owe});

export const isOpen = profile => profile.authentication === 'none';

export const isProtected = profile =>
  ['password', 'enterprise'].includes(profile.authentication);

export const hasOtherAuthentication = (profile, expected) =>
  profile.authentication !== 'unknown' &&
  expected.authentication !== 'unknown' &&
  profile.authentication !== expected.authentication;

const isWeakerAdvertisement = (profile, expected) =>
  isWeakerMode(profile.strongestMode, expected.strongestMode) ||
  isWeakerMode(profile.weakestMode, expected.weakestMode) ||
  (isOpen(profile) && OWE_RANKS[profile.owe] < OWE_RANKS[expected.owe]);

// A connection reports the one mode that it negotiated, which may be any that the
// access point offers.
const isWeakerConnection = (profile, expected) =>
  isWeakerMode(profile.strongestMode, expected.weakestMode) ||
  (isOpen(profile) && profile.owe === 'no' && expected.owe === 'only');

/** True if `sighting` offers less protection than the `expected` profile. */
export const isWeaker = ({profile, isLink}, expected) => {
  if (isProtected(expected) && expected.strongestMode === 'unknown') {
    return isWeakerMode(profile.strongestMode, 'wpa');
  }
  return isLink
    ? isWeakerConnection(profile, expected)
    : isWeakerAdvertisement(profile, expected);
};

/** True if `sighting` shows the `expected` profile, as far as it can tell. */
export const matchesProfile = (sighting, expected) => {
  const {profile, isLink} = sighting;
  if (isLink) {
    return (
      !isWeaker(sighting, expected) &&
      !hasOtherAuthentication(profile, expected)
    );
  }
  return (
    profile.strongestMode === expected.strongestMode &&
    profile.weakestMode === expected.weakestMode &&
    profile.authentication === expected.authentication &&
    profile.owe === expected.owe
  );
};
