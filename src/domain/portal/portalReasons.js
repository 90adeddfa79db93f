import {MAX_REDIRECT_COUNT} from './portalLimits';

// Each reason has the fields of a link warning, with any tone as its `severity`.

/** Why no portal was found. */
export const ABSENCE_REASONS = {
  validated: {
    severity: 'pass',
    icon: 'check-circle-outline',
    title: 'No sign-in needed',
    message:
      'Nothing intercepted Picket’s request, and your phone says this Wi-Fi reaches the internet.',
  },
  portal: {
    severity: 'medium',
    icon: 'help-circle-outline',
    title: 'Your phone reports a sign-in page',
    message: 'None of the addresses that Picket tried led to it.',
  },
  undetermined: {
    severity: 'low',
    icon: 'help-circle-outline',
    title: 'No sign-in page answered',
    message:
      'Your phone hasn’t told Picket that this Wi-Fi reaches the internet, so there may still be one.',
  },
  unreported: {
    severity: 'low',
    icon: 'information-outline',
    title: 'No sign-in page answered',
    message:
      'That’s normal on most Wi-Fi, but an iPhone doesn’t let Picket confirm it. If websites load, you don’t need to sign in.',
  },
  unexpected_answer: {
    severity: 'low',
    icon: 'help-circle-outline',
    title: 'The answer wasn’t a sign-in page',
    message: 'It may have come from a filter or proxy on this network.',
  },
};

const buildEndingReason = (icon, title, message) => ({
  severity: 'medium',
  icon,
  title,
  message,
});

/** Why a portal's redirects stopped before a page. */
export const ENDING_REASONS = {
  no_answer: buildEndingReason(
    'lan-disconnect',
    'The sign-in page didn’t answer',
    'The portal may be down, or a Private DNS setting may hide its name.',
  ),
  tls_failed: buildEndingReason(
    'lock-question',
    'The encrypted connection failed',
    'The page’s server may be too old or set up wrongly.',
  ),
  error_status: buildEndingReason(
    'alert-circle-outline',
    'The portal answered with an error',
    'It may be down, or it may only answer a browser.',
  ),
  unreadable: buildEndingReason(
    'file-question-outline',
    'Picket couldn’t read the answer',
    'It was empty, or not an ordinary web page.',
  ),
  redirect_loop: buildEndingReason(
    'sync-alert',
    'The redirects go in a circle',
    'The portal may be broken, or it may need cookies, which Picket doesn’t keep.',
  ),
  too_many_redirects: buildEndingReason(
    'sync-alert',
    'There are too many redirects',
    `Picket stopped after ${MAX_REDIRECT_COUNT}.`,
  ),
  blocked_redirect: buildEndingReason(
    'cancel',
    'It redirects to something that isn’t a web page',
    'Picket follows only http and https. Don’t install or open anything it offers.',
  ),
  script_redirect: buildEndingReason(
    'script-text-outline',
    'A script leads to the sign-in page',
    'Picket doesn’t run a portal’s scripts, so it needs the address from you.',
  ),
  time_limit: buildEndingReason(
    'timer-sand-complete',
    'The portal is too slow',
    'Picket ran out of time. Move closer to the access point and check again.',
  ),
};

export const PAGE_REASONS = {
  valid_certificate: {
    severity: 'pass',
    icon: 'lock-check-outline',
    title: 'It uses https with a valid certificate',
    message:
      'Others on this Wi-Fi can’t read what you type. That doesn’t prove who runs the site.',
  },
  http_page: {
    severity: 'medium',
    icon: 'lock-open-variant-outline',
    title: 'The page is not https',
    message: 'Anything you type there can be read or changed on the way.',
  },
  http_form: {
    severity: 'medium',
    icon: 'lock-open-variant-outline',
    title: 'Its form is sent without https',
    message: 'The page is encrypted, but what you type into it is not.',
  },
  password: {
    severity: 'low',
    icon: 'form-textbox-password',
    title: 'It asks for a password',
    message:
      'Wi-Fi never needs the password of your e-mail, bank or social account.',
  },
  card_number: {
    severity: 'medium',
    icon: 'credit-card-outline',
    title: 'It asks for a card number',
    message: 'Fake portals collect cards. Ask the staff before you pay.',
  },
  unencrypted_card_number: {
    severity: 'high',
    icon: 'credit-card-off-outline',
    title: 'It asks for a card number',
    message: 'No honest site takes a card without https. Don’t enter yours.',
  },
  partial_page: {
    severity: 'medium',
    icon: 'file-alert-outline',
    title: 'Picket read only part of the page',
    message: 'It was too large or too slow. The rest may ask for more.',
  },
  router_page: {
    severity: 'low',
    icon: 'router-wireless',
    title: 'This may be the router’s own page',
    message:
      'Only the router answered, so this doesn’t count toward your grade.',
  },
};
