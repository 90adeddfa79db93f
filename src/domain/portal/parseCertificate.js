import {AsnConvert} from '@peculiar/asn1-schema';
import {
  Certificate,
  id_ce_subjectAltName as SUBJECT_ALT_NAME_OID,
  SubjectAlternativeName,
} from '@peculiar/asn1-x509';
import ipaddr from 'ipaddr.js';

import {escapeUntrustedText} from '../text/untrustedText';

// RFC 4519, sections 2.3 and 2.19.
export const COMMON_NAME_OID = '2.5.4.3';
const ORGANIZATION_OID = '2.5.4.10';

/**
 * @typedef {object} CertificateFacts
 * @property {string} subject Escaped for display, like `issuer`.
 * @property {string} issuer
 * @property {boolean} isSelfIssued
 * @property {number} notBefore Epoch milliseconds, like `notAfter`.
 * @property {number} notAfter
 * @property {string[]} dnsNames
 * @property {string[]} ipAddresses
 */

const formatName = name => {
  const attributes = Array.from(name).flat();
  const findValue = oid =>
    attributes.find(({type}) => type === oid)?.value.toString();
  return escapeUntrustedText(
    findValue(COMMON_NAME_OID) || findValue(ORGANIZATION_OID) || 'Unnamed',
  );
};

const serializeName = name =>
  Array.from(name)
    .flat()
    .map(({type, value}) => `${type}=${value}`)
    .join();

const listAlternativeNames = (extensions = []) => {
  const extension = extensions.find(
    ({extnID}) => extnID === SUBJECT_ALT_NAME_OID,
  );
  return extension
    ? Array.from(AsnConvert.parse(extension.extnValue, SubjectAlternativeName))
    : [];
};

const readFacts = ({subject, issuer, validity, extensions}) => {
  const names = listAlternativeNames(extensions);
  return {
    subject: formatName(subject),
    issuer: formatName(issuer),
    isSelfIssued: serializeName(subject) === serializeName(issuer),
    notBefore: Number(validity.notBefore.getTime()),
    notAfter: Number(validity.notAfter.getTime()),
    dnsNames: names.map(name => name.dNSName).filter(Boolean),
    ipAddresses: names
      .filter(name => name.iPAddress)
      .map(name => ipaddr.parse(name.iPAddress).toString()),
  };
};

/**
 * Reads an X.509 certificate without verifying its signature.
 * @returns {?CertificateFacts} Null if `der` is malformed.
 */
export const parseCertificate = der => {
  try {
    const facts = readFacts(AsnConvert.parse(der, Certificate).tbsCertificate);
    return Number.isFinite(facts.notAfter - facts.notBefore) ? facts : null;
  } catch {
    // The library has no common error type for malformed input.
    return null;
  }
};
