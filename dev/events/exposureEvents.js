import {
  BREACH_SOURCE_URLS,
  BREACHED_EMAIL,
} from '../fakes/exposure/sampleBreaches';

export const SET_BREACH_SOURCE_LABEL = `Set the breach source (try ${BREACHED_EMAIL})`;

const buildFaultEvent = (label, fault) => ({
  label,
  trigger: ({platform}) => platform.exposureSource.simulator.setFault(fault),
});

const buildOnlineEvent = (label, isOnline) => ({
  label,
  trigger: ({platform}) => platform.localNetwork.simulator.setOnline(isOnline),
});

export const EXPOSURE_EVENTS = [
  {
    label: SET_BREACH_SOURCE_LABEL,
    trigger: ({services}) =>
      services.settings.updateSettings(BREACH_SOURCE_URLS),
  },
  buildFaultEvent('Let breach checks time out', 'timeout'),
  buildFaultEvent('Answer with 429', 'rate_limited'),
  buildFaultEvent('Answer with 500', 'server_error'),
  buildFaultEvent('Answer with a sign-in page', 'portal_page'),
  buildFaultEvent('Answer breach checks again', null),
  buildOnlineEvent('Lose the internet', false),
  buildOnlineEvent('Restore the internet', true),
];
