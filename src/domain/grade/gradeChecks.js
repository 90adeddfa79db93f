import {buildSkippedOutcome} from '../system/checkOutcome';

export const GRADE_CHECKS = {
  audit: {
    icon: 'cellphone-lock',
    name: 'This phone',
    description: 'Screen lock, updates, app permissions',
  },
  wifi: {
    icon: 'wifi-lock',
    name: 'Your Wi-Fi',
    description: 'Encryption and networks imitating it',
  },
  sweep: {
    icon: 'lan',
    name: 'Devices around you',
    description: 'Open ports and risky services',
  },
};

const CHECK_FAILED_OBSTACLE = {
  code: 'check_failed',
  icon: 'alert-circle-outline',
  title: 'The check didn’t finish',
  message: 'Something went wrong along the way. Run the grade again.',
  fix: null,
};

/** The outcome of the check `checkId` after it rejected. */
export const buildFailedOutcome = checkId =>
  buildSkippedOutcome(GRADE_CHECKS[checkId].name, CHECK_FAILED_OBSTACLE);
