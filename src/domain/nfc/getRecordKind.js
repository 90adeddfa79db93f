import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {TNF} from './ndefFraming';

// Well-known types are case-sensitive; MIME and external types are not.
const RECORD_KINDS = [
  {kind: 'empty', tnf: TNF.empty, typePattern: /^$/},
  {kind: 'text', tnf: TNF.wellKnown, typePattern: /^T$/},
  {kind: 'uri', tnf: TNF.wellKnown, typePattern: /^U$/},
  {kind: 'smartPoster', tnf: TNF.wellKnown, typePattern: /^Sp$/},
  {kind: 'mimeText', tnf: TNF.mime, typePattern: /^text\//i},
  {kind: 'wifi', tnf: TNF.mime, typePattern: /^application\/vnd\.wfa\.wsc\b/i},
  {kind: 'absoluteUri', tnf: TNF.absoluteUri, typePattern: /./},
  {kind: 'application', tnf: TNF.external, typePattern: /^android\.com:pkg$/i},
];

/** Classifies a `RawRecord`. A record of any other type is "binary". */
export const getRecordKind = record => {
  const type = utf8toStringLoose(record.type);
  return (
    RECORD_KINDS.find(
      ({tnf, typePattern}) => tnf === record.tnf && typePattern.test(type),
    )?.kind ?? 'binary'
  );
};
