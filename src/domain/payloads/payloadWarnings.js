import {sortBySeverity} from '../findings/severity';
import {describeLinkWarnings} from '../links/linkWarnings';

const PAYLOAD_WARNINGS = {
  open_network: {
    severity: 'medium',
    icon: 'lock-open-variant-outline',
    title: 'This network has no password',
    message: 'Anyone nearby can watch it, or set up a copy of it.',
  },
  weak_encryption: {
    severity: 'high',
    icon: 'lock-alert-outline',
    title: 'This network uses WEP',
    message: 'WEP can be broken in minutes. Treat the network as open.',
  },
  invalid_wifi: {
    severity: 'medium',
    icon: 'wifi-alert',
    title: 'This Wi-Fi code is incomplete',
    message: 'It names no network. Ask for the name and password instead.',
  },
  payload_too_long: {
    severity: 'medium',
    icon: 'text-long',
    title: 'This is too long to check',
    message: 'Picket didn’t look at the links in it.',
  },
  invalid_record: {
    severity: 'medium',
    icon: 'file-alert-outline',
    title: 'This record is damaged',
    message: 'Another app may read it differently, so don’t rely on it.',
  },
  application_launch: {
    severity: 'medium',
    icon: 'rocket-launch-outline',
    title: 'This tag starts an app',
    message: 'On Android, a tap opens this app or offers to install it.',
  },
};

/** Words the distinct warnings of a `Payload` and its links as `Warning`s, the most severe first. */
export const describePayloadWarnings = ({warnings, links}) => {
  const linkWarningsByMessage = new Map(
    links
      .flatMap(describeLinkWarnings)
      .map(warning => [warning.message, warning]),
  );
  return sortBySeverity([
    ...warnings
      .filter(code => code in PAYLOAD_WARNINGS)
      .map(code => ({code, ...PAYLOAD_WARNINGS[code]})),
    ...linkWarningsByMessage.values(),
  ]);
};
