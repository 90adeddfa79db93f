import {format} from 'date-fns/format';

import {formatCount} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';

const buildCertificateRow = ({alias, commonName, organization, expiresAt}) => ({
  label: escapeUntrustedText(commonName || organization || alias),
  value: `Valid until ${format(expiresAt, 'MMMM yyyy')}`,
});

export const evaluateUserCertificates = ({userCertificates}) => {
  if (userCertificates.length === 0) {
    return {
      status: 'pass',
      summary: 'None',
      title: 'No certificates were added',
      detail: 'This phone trusts only the authorities that came with it.',
    };
  }
  const certificateCount = userCertificates.length;
  return {
    status: 'warn',
    summary: `${formatCount(certificateCount, 'certificate')} added`,
    title: `This phone trusts ${formatCount(certificateCount, 'extra certificate')}`,
    detail:
      'Whoever issued an added certificate can pose as secure websites and read what you send to them.',
    evidenceRows: userCertificates.map(buildCertificateRow),
    evidenceKeys: userCertificates.map(certificate => certificate.alias),
    raisesFinding: true,
  };
};

export const evaluateProxy = ({proxy}) => {
  // Android may describe "no proxy" as a ProxyInfo with empty fields.
  if (!proxy?.host && !proxy?.pacUrl) {
    return {
      status: 'pass',
      summary: 'None on this connection',
      title: 'No proxy is set',
      detail: 'This phone isn’t set to send web traffic through a go-between.',
    };
  }
  // With a PAC script, host and port name Android's own local relay.
  const address = proxy.pacUrl || `${proxy.host}:${proxy.port}`;
  return {
    status: 'warn',
    summary: 'Set on this connection',
    title: 'Web traffic goes through a proxy',
    detail:
      'Whoever runs the proxy can see which sites you visit, and change pages that aren’t encrypted.',
    evidenceRows: [
      {
        label: proxy.pacUrl ? 'Setup script' : 'Proxy',
        value: escapeUntrustedText(address),
        isMonospace: true,
      },
    ],
    evidenceKeys: [address],
    raisesFinding: true,
  };
};
