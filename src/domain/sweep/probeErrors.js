const PROBLEM_CODES = [
  'vpn_blocked',
  'local_network_denied',
  'network_changed',
];

/** Builds an error like a native module's rejection. `code` is a problem or "session_closed". */
export const createProbeError = code =>
  Object.assign(new Error(`The probe session ended with code ${code}`), {code});

/** Whether `error` describes the network, as opposed to a fault in the app. */
export const isNetworkProblem = error => PROBLEM_CODES.includes(error.code);
