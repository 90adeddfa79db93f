/** The result of a stream parser that needs more bytes to decide. */
export const INCOMPLETE = {isComplete: false, hostname: null};

/** The result of a stream parser when no further byte can supply a name. */
export const NO_HOSTNAME = {isComplete: true, hostname: null};
