import {isPortalAnswer} from '../../domain/portal/probeTargets';
import {followRedirects} from './followRedirects';

/** Tries `targets` in order, and resolves with the chain of the first that leads to a portal. */
export const findPortal = async (targets, session) => {
  const {clock, deadline, signal} = session;
  const attemptedHops = [];
  let ending = null;
  for (const {source, url} of targets) {
    if (signal.aborted || clock.now() >= deadline) {
      break;
    }
    const chain = await followRedirects(url, session);
    if (isPortalAnswer(chain)) {
      return {source, ...chain};
    }
    attemptedHops.push(...chain.hops);
    ending = chain.ending;
  }
  return {source: null, hops: attemptedHops, ending, page: null, html: null};
};
