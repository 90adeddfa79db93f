import {fromHex} from '@exodus/bytes/hex.js';

import {TNF} from '../../../src/domain/nfc/ndefFraming';
import {SAMPLE_CODES} from '../qr/sampleCodes';
import {
  buildApplicationRecord,
  buildRecord,
  buildSmartPoster,
  buildTag,
  buildTextRecord,
  buildUriRecord,
  buildWifiRecord,
} from './ndefRecords';

export const SAMPLE_TAGS = {
  link: buildTag([buildUriRecord(SAMPLE_CODES.httpsLink)], {isWritable: false}),
  poster: buildTag(
    [
      buildSmartPoster([
        buildTextRecord('Bus timetable'),
        buildUriRecord('http://bus.example.com/stop/12'),
      ]),
      buildApplicationRecord('com.example.transit'),
    ],
    {uid: '047c19e2b35d81'},
  ),
  longLink: buildTag([buildUriRecord(SAMPLE_CODES.longLink)], {
    uid: '04318e6a0f4c80',
  }),
  script: buildTag([buildUriRecord(SAMPLE_CODES.script)], {
    uid: '04d9407a226b80',
  }),
  wifi: buildTag([buildWifiRecord('CafeNet', 'flat-white-42')], {
    uid: '0455c0127e3981',
  }),
  text: buildTag([buildTextRecord(SAMPLE_CODES.text)], {uid: '04e8732a915f80'}),
  binary: buildTag(
    [buildRecord(TNF.external, 'example.com:asset', fromHex('00118f3c'))],
    {uid: '046a90c1d72e81'},
  ),
  empty: buildTag([], {uid: '040b6fd2a47180'}),
  damaged: buildTag([], {
    uid: '04f1249a3c6880',
    message: fromHex('d1010e55046578616d706c652e74'),
  }),
  bankCard: {
    uid: '08c41f7b',
    tagType: 'ISO 14443-4',
    capacityBytes: null,
    isWritable: null,
    message: null,
  },
};
