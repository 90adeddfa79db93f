import {HOUR_MS} from '../time/units';

const REJOIN_WINDOW_MS = 6 * HOUR_MS;

/**
 * Roams and process restarts show one link many times. A weak signal, and on iOS
 * a restart, also give one visit several values of `linkId`.
 */
export const isRepeatedJoin = (join, previousJoin) =>
  previousJoin !== null &&
  (join.linkId === previousJoin.linkId ||
    (join.networkId === previousJoin.networkId &&
      Math.abs(join.at - previousJoin.at) < REJOIN_WINDOW_MS));
