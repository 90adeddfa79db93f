import {DAY_MS} from '../../../src/domain/time/units';
import {buildCertificate} from './buildCertificate';

// An answer is `{text, outcome, tls}`, all optional. `tls` holds options of `buildTlsResult`.

const ISSUING_AUTHORITY = 'Example Issuing CA';

export const buildRedirectAnswer = location => ({
  text: `HTTP/1.1 302 Found\r\nLocation: ${location}\r\n\r\n`,
});

export const buildPageAnswer = (html, status = '200 OK') => ({
  text: `HTTP/1.1 ${status}\r\nContent-Type: text/html\r\n\r\n${html}`,
});

export const buildRefreshAnswer = url =>
  buildPageAnswer(`<meta http-equiv="refresh" content="0; url=${url}">`);

/** Builds the TLS part of a result. With default options, it is valid for `host`. */
export const buildTlsResult = (
  {host, now},
  {
    dnsName = host,
    isSelfSigned = false,
    isTruncated = false,
    remainingDays = 60,
  } = {},
) => {
  const notAfter = now + remainingDays * DAY_MS;
  const serverCertificate = buildCertificate({
    subject: dnsName,
    issuer: isSelfSigned ? dnsName : ISSUING_AUTHORITY,
    dnsName,
    notBefore: notAfter - 90 * DAY_MS,
    notAfter,
  });
  if (isTruncated) {
    return {
      certificates: [serverCertificate.slice(0, 40)],
      isChainTrusted: false,
    };
  }
  if (isSelfSigned) {
    return {certificates: [serverCertificate], isChainTrusted: false};
  }
  const authorityCertificate = buildCertificate({
    subject: ISSUING_AUTHORITY,
    issuer: 'Example Root CA',
    notBefore: now - 700 * DAY_MS,
    notAfter: now + 1100 * DAY_MS,
  });
  return {
    certificates: [serverCertificate, authorityCertificate],
    isChainTrusted: remainingDays > 0,
  };
};
