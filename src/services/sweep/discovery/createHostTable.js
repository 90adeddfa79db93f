import {
  describeObservedHost,
  EMPTY_EVIDENCE,
} from '../../../domain/sweep/describeObservedHost';

/**
 * Collects the evidence of one sweep. Facts about an IP outside `addresses` are
 * dropped. `onHost` is called whenever an ObservedHost changes.
 */
export const createHostTable = ({addresses, gatewayIp, onHost}) => {
  const targetIps = new Set(addresses);
  const entries = new Map();
  let onNewHost = null;

  const getEvidence = ip =>
    entries.get(ip)?.evidence ?? {
      ...EMPTY_EVIDENCE,
      ip,
      isGateway: ip === gatewayIp,
    };

  const recordEvidence = (ip, method, facts) => {
    if (!targetIps.has(ip)) {
      return;
    }
    const previousEvidence = getEvidence(ip);
    const previousHost = entries.get(ip)?.host;
    const methods = [...new Set([...previousEvidence.methods, method])];
    const evidence = {...previousEvidence, ...facts, methods};
    const host = describeObservedHost(evidence);
    entries.set(ip, {evidence, host});
    if (JSON.stringify(host) !== JSON.stringify(previousHost)) {
      onHost(host);
    }
    if (previousHost === undefined) {
      onNewHost?.(ip);
    }
  };

  return {
    getEvidence,
    /** Merges `facts` into the evidence of `ip`. `method` is null if nothing answered. */
    recordEvidence,
    subscribeToNewHosts: listener => {
      onNewHost = listener;
      return () => {
        onNewHost = null;
      };
    },
    isTarget: ip => targetIps.has(ip),
    hasHost: ip => entries.has(ip),
    getHosts: () => addresses.flatMap(ip => entries.get(ip)?.host ?? []),
  };
};
