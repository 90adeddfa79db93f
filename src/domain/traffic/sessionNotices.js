import {formatCount} from '../text/numberFormat';

/** Why a session ended, for every `stopReason` but the user's own Stop. */
export const STOP_NOTICES = {
  revoked: {
    tone: 'medium',
    icon: 'key-remove',
    title: 'VPN permission was withdrawn',
    message: 'It was switched off in settings, or another VPN started.',
  },
  tunnel_failed: {
    tone: 'medium',
    icon: 'alert-circle-outline',
    title: 'Stopped after a problem',
    message:
      'Picket closed its VPN so that this phone stays online. You can start again.',
  },
  recording_failed: {
    tone: 'medium',
    icon: 'database-alert-outline',
    title: 'Couldn’t save connections',
    message:
      'Picket stopped monitoring. Check that this phone has free storage, then start again.',
  },
  interrupted: {
    tone: 'medium',
    icon: 'power-plug-off-outline',
    title: 'Monitoring was interrupted',
    message:
      'Picket was closed or the phone restarted. What it had listed is kept.',
  },
};

const BASELINE_NOTICE = {
  tone: 'primary',
  icon: 'school-outline',
  title: 'This session is your baseline',
  message: 'Later sessions flag destinations that are new.',
};

const PRIVATE_DNS_NOTICE = {
  tone: 'low',
  icon: 'incognito',
  title: 'Private DNS hides some names',
  message:
    'Lookups are encrypted, so some rows show only an address. Leave it on: it protects you.',
};

const buildDroppedNotice = droppedCount => ({
  tone: 'medium',
  icon: 'playlist-remove',
  title: `${formatCount(droppedCount, 'record')} skipped`,
  message:
    'Picket couldn’t keep up, so some rows or names are missing. Your apps weren’t slowed down.',
});

/** What the user should know to read `session` correctly, most important first. */
export const getSessionNotices = ({
  stopReason,
  droppedCount,
  hasPrivateDns,
  isBaseline,
  connectionCount,
}) =>
  [
    STOP_NOTICES[stopReason],
    droppedCount > 0 && buildDroppedNotice(droppedCount),
    hasPrivateDns && PRIVATE_DNS_NOTICE,
    isBaseline && connectionCount > 0 && BASELINE_NOTICE,
  ].filter(Boolean);
