import {AsnConvert, OctetString} from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

import {COMMON_NAME_OID} from '../../../src/domain/portal/parseCertificate';

const ED25519_OID = '1.3.101.112';

const buildName = commonName =>
  new x509.Name([
    new x509.RelativeDistinguishedName([
      new x509.AttributeTypeAndValue({
        type: COMMON_NAME_OID,
        value: new x509.AttributeValue({utf8String: commonName}),
      }),
    ]),
  ]);

const buildNameExtension = dnsName =>
  new x509.Extension({
    extnID: x509.id_ce_subjectAltName,
    extnValue: new OctetString(
      AsnConvert.serialize(
        new x509.SubjectAlternativeName([
          new x509.GeneralName({dNSName: dnsName}),
        ]),
      ),
    ),
  });

/** Encodes a certificate as DER. Its key and signature are zeros. */
export const buildCertificate = ({
  subject,
  issuer,
  dnsName,
  notBefore,
  notAfter,
}) => {
  const algorithm = new x509.AlgorithmIdentifier({algorithm: ED25519_OID});
  const certificate = new x509.Certificate({
    tbsCertificate: new x509.TBSCertificate({
      version: x509.Version.v3,
      serialNumber: Uint8Array.of(1).buffer,
      signature: algorithm,
      issuer: buildName(issuer),
      subject: buildName(subject),
      validity: new x509.Validity({
        notBefore: new Date(notBefore),
        notAfter: new Date(notAfter),
      }),
      subjectPublicKeyInfo: new x509.SubjectPublicKeyInfo({
        algorithm,
        subjectPublicKey: new ArrayBuffer(32),
      }),
      extensions: dnsName && new x509.Extensions([buildNameExtension(dnsName)]),
    }),
    signatureAlgorithm: algorithm,
    signatureValue: new ArrayBuffer(64),
  });
  return new Uint8Array(AsnConvert.serialize(certificate));
};
