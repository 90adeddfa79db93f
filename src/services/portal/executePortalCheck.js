import {assessTrace} from '../../domain/portal/assessTrace';
import {buildPreviewHtml} from '../../domain/portal/buildPreviewHtml';
import {
  buildPortalFindings,
  canResolveFinding,
} from '../../domain/portal/portalFindings';
import {CHECK_TIMEOUT_MS} from '../../domain/portal/portalLimits';
import {
  OUTCOME_OBSTACLES,
  PORTAL_OBSTACLES,
} from '../../domain/portal/portalObstacles';
import {getFinalLink} from '../../domain/portal/portalTrace';
import {getSystemState} from '../../domain/portal/probeTargets';
import {insertPortalCheck} from '../../storage/portal/portalCheckRepository';
import {findPortal} from './findPortal';

const recordPortalFindings = async (findings, check) => {
  const {detected, passed} = buildPortalFindings(check);
  const passedFindings = await Promise.all(
    passed.map(key => findings.getFindingBySubject(key)),
  );
  await findings.recordFindings({
    detected,
    passed: passedFindings.filter(
      finding => finding !== null && canResolveFinding(check.trace, finding),
    ),
  });
};

/** Probes `targets` on `link`, and stores the check and its findings unless it was interrupted. */
export const executePortalCheck = async (
  {platform, database, clock, connection, findings, onProgress},
  {scanId, signal, link, networkId, targets},
) => {
  const {html, ...chain} = await findPortal(targets, {
    portalProbe: platform.portalProbe,
    clock,
    deadline: clock.now() + CHECK_TIMEOUT_MS,
    signal,
    onRequest: progress => onProgress('portal', progress),
  });
  const {link: finalLink} = await connection.getConnection();
  if (signal.aborted) {
    return {};
  }
  if (finalLink?.linkId !== link.linkId) {
    return {obstacle: PORTAL_OBSTACLES.networkChanged};
  }
  const blockedHop = chain.hops.find(
    ({outcome}) => outcome in OUTCOME_OBSTACLES,
  );
  if (blockedHop) {
    return {obstacle: OUTCOME_OBSTACLES[blockedHop.outcome]};
  }
  if (chain.source === null && targets[0].source === 'typed') {
    return {addressError: 'No page answered there. Check the spelling.'};
  }

  const trace = {...chain, systemState: getSystemState(finalLink)};
  const check = {
    id: scanId,
    networkId,
    ssid: link.ssid,
    checkedAt: clock.now(),
    verdict: assessTrace(trace).verdict,
    host: trace.source === null ? null : getFinalLink(trace).host,
    trace,
  };
  await recordPortalFindings(findings, check);
  await insertPortalCheck(database, {
    ...check,
    previewHtml: html === null ? null : buildPreviewHtml(html),
  });
  return {check};
};
