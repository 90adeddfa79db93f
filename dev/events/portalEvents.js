import {PROBE_URL, SAMPLE_PORTALS} from '../fakes/portal/samplePortals';

const createPortalEvent = (label, answers, hasCaptivePortal = true) => ({
  label,
  trigger: async ({platform: {portalProbe, localNetwork}}) => {
    portalProbe.simulator.setAnswers(answers);
    if (localNetwork.simulator.getLink() !== null) {
      await localNetwork.simulator.updateLink({
        hasCaptivePortal,
        isValidated: !hasCaptivePortal,
      });
    }
  },
});

export const PORTAL_EVENTS = [
  createPortalEvent('Portal with https', SAMPLE_PORTALS.valid),
  createPortalEvent('Portal without https', SAMPLE_PORTALS.http),
  createPortalEvent('Paid portal', SAMPLE_PORTALS.paid),
  createPortalEvent('Card form without https', SAMPLE_PORTALS.httpCard),
  createPortalEvent('Expired certificate', SAMPLE_PORTALS.expired),
  createPortalEvent('Self-signed certificate', SAMPLE_PORTALS.selfSigned),
  createPortalEvent('Certificate for another site', SAMPLE_PORTALS.wrongHost),
  createPortalEvent('Damaged certificate', SAMPLE_PORTALS.damagedCertificate),
  createPortalEvent('Portal handshake fails', SAMPLE_PORTALS.failedHandshake),
  createPortalEvent('Portal name not found', SAMPLE_PORTALS.unresolvedName),
  createPortalEvent('Endless portal page', SAMPLE_PORTALS.endlessBody),
  createPortalEvent('Redirect loop', SAMPLE_PORTALS.redirectLoop),
  createPortalEvent('Redirect by script', SAMPLE_PORTALS.scriptRedirect),
  createPortalEvent(
    'Portal only at wifi.cafenet.example',
    SAMPLE_PORTALS.silent,
  ),
  createPortalEvent('VPN blocks the portal', {
    [PROBE_URL]: {outcome: 'bind_failed'},
  }),
  createPortalEvent('iOS blocks the portal', {
    [PROBE_URL]: {outcome: 'local_network_denied'},
  }),
  createPortalEvent('Sign in to the portal', {}, false),
];
