import {formatHost} from '../links/describeLink';
import {escapeUntrustedText} from '../text/untrustedText';
import {formatFullDate} from '../time/timeFormat';

const MAX_LISTED_NAME_COUNT = 3;

const listNames = ({dnsNames, ipAddresses}) => {
  const names = [...dnsNames, ...ipAddresses];
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(name => escapeUntrustedText(name))
    .join(', ');
  return omittedCount > 0
    ? `${listedNames} and ${omittedCount} more`
    : listedNames;
};

const checkName = (certificate, {problems}, host) =>
  problems.includes('wrong_host')
    ? {
        status: 'fail',
        title: 'Made for another site',
        detail: `It covers ${listNames(certificate) || 'no site name'}`,
      }
    : {status: 'pass', title: 'Made for this site', detail: formatHost(host)};

const checkDates = ({notBefore, notAfter}, {problems}) => {
  const detail = `${formatFullDate(notBefore)} to ${formatFullDate(notAfter)}`;
  if (problems.includes('expired')) {
    return {status: 'fail', title: 'Expired', detail};
  }
  return problems.includes('not_yet_valid')
    ? {status: 'fail', title: 'Not valid yet', detail}
    : {status: 'pass', title: 'Within its dates', detail};
};

const checkIssuer = ({issuer}, {problems, isChainTrusted}) => {
  const detail = `Issued by ${issuer}`;
  if (isChainTrusted) {
    return {status: 'pass', title: 'Trusted by your phone', detail};
  }
  if (problems.includes('self_signed')) {
    return {
      status: 'fail',
      title: 'Self-signed',
      detail: 'No authority vouches for it',
    };
  }
  return problems.includes('untrusted')
    ? {status: 'fail', title: 'Not trusted by your phone', detail}
    : {
        status: 'unknown',
        title: 'Issuer not confirmed',
        detail: 'Your phone refuses any certificate outside its dates',
      };
};

/**
 * Words the name, date and issuer checks of a `tls` whose certificate is readable.
 * @returns {{status: 'pass' | 'fail' | 'unknown', title: string, detail: string}[]}
 */
export const listCertificateChecks = (tls, host) => {
  const [certificate] = tls.certificates;
  return [
    checkName(certificate, tls, host),
    checkDates(certificate, tls),
    checkIssuer(certificate, tls),
  ];
};
