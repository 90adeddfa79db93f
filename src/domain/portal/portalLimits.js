import {SECOND_MS} from '../time/units';

export const MAX_REDIRECT_COUNT = 10;
export const MAX_CERTIFICATE_COUNT = 10;
export const MAX_RESPONSE_BYTES = 256 * 1024;
export const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;
export const CHECK_TIMEOUT_MS = 30 * SECOND_MS;
