import ipaddr from 'ipaddr.js';

/**
 * @typedef {object} Tls
 * @property {import('./parseCertificate').CertificateFacts[]} certificates The server's first.
 * @property {boolean} isChainTrusted
 * @property {string[]} problems Keys of `CERTIFICATE_PROBLEMS`. Empty if the certificate is valid.
 */

// RFC 9525, section 6.3: a wildcard stands for exactly the leftmost label.
const matchesDnsName = (host, dnsName) => {
  const [, ...parentLabels] = host.split('.');
  const name = dnsName.toLowerCase();
  return (
    name === host ||
    (parentLabels.length > 1 && name === `*.${parentLabels.join('.')}`)
  );
};

// As in browsers, the subject's common name does not count.
const matchesHost = ({dnsNames, ipAddresses}, host) =>
  ipaddr.isValid(host)
    ? ipAddresses.includes(ipaddr.parse(host).toString())
    : dnsNames.some(name => matchesDnsName(host.replace(/\.$/, ''), name));

const listProblems = ({certificate, isChainTrusted, host, now}) => {
  const isExpired = now > certificate.notAfter;
  const isNotYetValid = now < certificate.notBefore;
  const isSelfSigned = !isChainTrusted && certificate.isSelfIssued;
  // The system gives no cause, and each of the above makes it refuse a chain.
  const hasKnownCause = isExpired || isNotYetValid || isSelfSigned;
  return [
    !matchesHost(certificate, host) && 'wrong_host',
    isSelfSigned && 'self_signed',
    !isChainTrusted && !hasKnownCause && 'untrusted',
    isExpired && 'expired',
    isNotYetValid && 'not_yet_valid',
  ].filter(Boolean);
};

/**
 * Judges the `certificates` that `host` presented. An unreadable one is null.
 * @returns {Tls}
 */
export const assessTls = ({certificates, isChainTrusted, host, now}) => {
  const [certificate] = certificates;
  if (!certificate) {
    return {certificates: [], isChainTrusted, problems: ['unreadable']};
  }
  return {
    certificates: certificates.filter(Boolean),
    isChainTrusted,
    problems: listProblems({certificate, isChainTrusted, host, now}),
  };
};
