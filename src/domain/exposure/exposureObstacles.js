const SOURCES_FIX = {label: 'Open data sources', route: {name: 'DataSources'}};

/** Why a check gave no answer. Each `code` is an outcome's `status` or `reason`. */
const EXPOSURE_OBSTACLES = [
  {
    code: 'needs_internet',
    icon: 'cloud-off-outline',
    title: 'Needs internet',
    message: 'Connect to Wi-Fi or mobile data to look up breaches.',
    fix: null,
  },
  {
    code: 'no_source',
    icon: 'database-off-outline',
    title: 'No breach source is set',
    message: 'Add the address of a breach service that you trust.',
    fix: SOURCES_FIX,
  },
  {
    code: 'timeout',
    icon: 'timer-sand',
    title: 'The source took too long',
    message: 'It gave no answer in 10 seconds. Try again.',
    fix: null,
  },
  {
    code: 'rate_limited',
    icon: 'speedometer',
    title: 'Too many checks for now',
    message: 'The source asked for a break. Try again in a minute.',
    fix: null,
  },
  {
    code: 'refused',
    icon: 'cloud-alert-outline',
    title: 'The source refused the check',
    message: 'Try again later, or make sure that its address is right.',
    fix: SOURCES_FIX,
  },
  {
    code: 'unreachable',
    icon: 'cloud-question-outline',
    title: 'Couldn’t reach the source',
    message: 'Check your connection and the source’s address, then try again.',
    fix: SOURCES_FIX,
  },
  {
    code: 'invalid_response',
    icon: 'file-question-outline',
    title: 'That wasn’t a list of breaches',
    message:
      'A Wi-Fi sign-in page may be in the way, or the source’s address is wrong.',
    fix: SOURCES_FIX,
  },
];

export const getExposureObstacle = code =>
  EXPOSURE_OBSTACLES.find(obstacle => obstacle.code === code) ?? null;

/** Returns the status that prevents any request, or null. Being offline takes precedence. */
export const getBlockingStatus = ({isOnline, sourceUrl}) => {
  if (!isOnline) {
    return 'needs_internet';
  }
  return sourceUrl === '' ? 'no_source' : null;
};
