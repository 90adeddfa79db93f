const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i;

/** Words an unexpected `error` for the user. */
export const describeError = error =>
  DISK_FULL_PATTERN.test(error.message)
    ? 'This phone is out of storage. Free up some space and try again.'
    : 'Nothing you saved earlier was lost. Please try again.';
