import {describeLink} from '../links/describeLink';
import {escapeUntrustedText} from '../text/untrustedText';

const MAX_TITLE_LENGTH = 60;
const MAX_DISPLAYED_LENGTH = 8192;

const AUTHENTICATION_LABELS = new Map([
  ['nopass', 'Open'],
  ['WPA', 'WPA or WPA2'],
  ['SAE', 'WPA3'],
  ['WPA2-EAP', 'Enterprise'],
]);

const describeText = ({text, warnings, links}) => {
  const [firstLine] = text.trim().split(/[\r\n]/, 1);
  const title = escapeUntrustedText(firstLine, MAX_TITLE_LENGTH) || 'No text';
  if (links.length === 0 || links.some(link => link.url !== null)) {
    return {icon: 'text', label: 'Text', title};
  }
  const label = warnings.includes('blocked_scheme')
    ? 'Blocked link'
    : 'Broken link';
  return {icon: 'link-variant-off', label, title};
};

const PAYLOAD_DESCRIBERS = {
  url: ({links: [link]}) => {
    const {icon, label, caption, target} = describeLink(link);
    return {icon, label, caption, title: target, domain: link.domain};
  },
  wifi: ({ssid}) => ({
    icon: 'wifi',
    label: 'Wi-Fi network',
    title: escapeUntrustedText(ssid, MAX_TITLE_LENGTH),
  }),
  contact: ({fullName, organization}) => ({
    icon: 'card-account-details-outline',
    label: 'Contact',
    title: escapeUntrustedText(
      fullName ?? organization ?? 'No name',
      MAX_TITLE_LENGTH,
    ),
  }),
  text: describeText,
};

/**
 * Words the heading of a `Payload`. A link adds `caption`, a longer `label`, and its `domain`.
 * @returns {{icon: string, label: string, title: string, caption?: string, domain?: ?string}}
 */
export const describePayload = payload =>
  PAYLOAD_DESCRIBERS[payload.parsedType](payload);

const FIELD_LISTERS = {
  wifi: ({authentication, password, hidden}) => [
    {
      label: 'Security',
      value: AUTHENTICATION_LABELS.get(authentication) ?? authentication,
    },
    {label: 'Password', value: password, isMonospace: true},
    {label: 'Hidden network', value: hidden ? 'Yes' : null},
  ],
  contact: ({organization, phones, emails}) => [
    {label: 'Organization', value: organization},
    ...phones.map(value => ({label: 'Phone', value})),
    ...emails.map(value => ({label: 'E-mail', value})),
  ],
};

/** Lists the `{label, value, isMonospace?}` rows of a Wi-Fi or contact `Payload`. */
export const listPayloadFields = payload =>
  (FIELD_LISTERS[payload.parsedType]?.(payload) ?? [])
    .filter(({value}) => value !== null)
    .map(field => ({...field, value: escapeUntrustedText(field.value)}));

/** Like `escapeUntrustedText`, for a whole payload: it keeps line breaks. */
export const formatRawText = text =>
  escapeUntrustedText(
    text.replaceAll('\r\n', '\n'),
    MAX_DISPLAYED_LENGTH,
  ).replaceAll('<U+000A>', '\n');

/** What a history row shows. `warnings` are `Warning`s, the most severe first. */
export const buildReadSummary = ({icon, label, title}, warnings) => ({
  icon,
  label,
  title,
  severity: warnings[0]?.severity ?? null,
  warningCount: warnings.length,
});
