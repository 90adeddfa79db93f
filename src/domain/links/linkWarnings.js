import {sortBySeverity} from '../findings/severity';
import {escapeUntrustedText} from '../text/untrustedText';
import {describeLink, formatHost} from './describeLink';

/**
 * @typedef {object} Warning A warning code, worded for the user.
 * @property {string} code
 * @property {'high' | 'medium' | 'low'} severity
 * @property {string} icon
 * @property {string} title
 * @property {string} message
 */

const describeNotHttps = link =>
  link.scheme === 'http'
    ? {
        severity: 'medium',
        icon: 'lock-open-variant-outline',
        title: 'This link is not https',
        message: 'Anything you type there can be read on the way.',
      }
    : {
        severity: link.canOpen ? 'low' : 'medium',
        icon: 'information-outline',
        title: 'This is not an https web link',
        message: describeLink(link).effect,
      };

const WARNING_DESCRIBERS = {
  not_https: describeNotHttps,
  blocked_scheme: ({scheme}) => ({
    severity: 'high',
    icon: 'cancel',
    title: 'Picket won’t open this link',
    message: `A link that starts with “${scheme}:” can run code, read your files or start an app.`,
  }),
  invalid_url: () => ({
    severity: 'medium',
    icon: 'link-variant-off',
    title: 'This link is broken',
    message: 'Picket can’t tell where it leads, so it won’t open it.',
  }),
  userinfo: ({host}) => ({
    severity: 'high',
    icon: 'at',
    title: 'This link may be in disguise',
    message: `The part before the @ is a login, not the site. It really goes to ${formatHost(host)}.`,
  }),
  mixed_script_host: ({unicodeHost}) => ({
    severity: 'high',
    icon: 'alphabet-cyrillic',
    title: 'The name uses look-alike letters',
    message: `It reads as “${escapeUntrustedText(unicodeHost)}” but mixes alphabets, a trick for imitating another site.`,
  }),
  ip_address_host: () => ({
    severity: 'medium',
    icon: 'ip-network-outline',
    title: 'It goes to a number, not a name',
    message: 'An IP address doesn’t show who runs the site.',
  }),
  non_default_port: ({port}) => ({
    severity: 'low',
    icon: 'door-open',
    title: `It uses an unusual port, ${port}`,
    message: 'Public sites rarely need one.',
  }),
  international_host: ({unicodeHost}) => ({
    severity: 'low',
    icon: 'translate',
    title: 'The name has letters outside A to Z',
    message: `It reads as “${escapeUntrustedText(unicodeHost)}”. If that looks like a plain English name, it is an imitation.`,
  }),
  misleading_subdomain: ({domain}) => ({
    severity: 'medium',
    icon: 'drama-masks',
    title: 'The name starts like another site’s',
    message: `Only its end counts. This site is ${domain}.`,
  }),
  service_code: () => ({
    severity: 'high',
    icon: 'dialpad',
    title: 'This number holds a phone command',
    message: 'Codes with * or # can forward your calls or change settings.',
  }),
  shortened_link: () => ({
    severity: 'low',
    icon: 'arrow-decision-outline',
    title: 'This is a shortened link',
    message:
      'It forwards to another site, which Picket can’t see without visiting it.',
  }),
};

/**
 * Words the warnings and advisories of a `checkLink` result.
 * @returns {Warning[]} The most severe first.
 */
export const describeLinkWarnings = link =>
  sortBySeverity(
    [...link.warnings, ...link.advisories].map(code => ({
      code,
      ...WARNING_DESCRIBERS[code](link),
    })),
  );
