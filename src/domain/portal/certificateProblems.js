/** The wording of each `Tls` problem. `label` fits a list row. */
export const CERTIFICATE_PROBLEMS = {
  wrong_host: {
    label: 'For another site',
    title: 'The certificate is for another site',
    message: 'The server may be posing as the site in the address.',
  },
  self_signed: {
    label: 'Self-signed',
    title: 'The certificate is self-signed',
    message: 'Nobody vouches for it. Anyone can make one like it.',
  },
  untrusted: {
    label: 'Not trusted',
    title: 'Your phone doesn’t trust the certificate',
    message: 'It doesn’t lead back to an authority that your phone knows.',
  },
  expired: {
    label: 'Expired',
    title: 'The certificate has expired',
    message: 'It no longer proves who runs the page.',
  },
  not_yet_valid: {
    label: 'Not valid yet',
    title: 'The certificate isn’t valid yet',
    message: 'Its start date is in the future. Check your phone’s date too.',
  },
  unreadable: {
    label: 'Unreadable',
    title: 'The certificate can’t be read',
    message: 'It is damaged, so it proves nothing about the page.',
  },
};

/** "Valid", or the labels of the problems of `tls`. */
export const describeTlsStatus = ({problems}) =>
  problems.map(code => CERTIFICATE_PROBLEMS[code].label).join(' · ') || 'Valid';
