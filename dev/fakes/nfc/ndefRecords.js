import {utf8fromString} from '@exodus/bytes/utf8.js';

import {encodeNdefMessage, TNF} from '../../../src/domain/nfc/ndefFraming';
import {
  encodeTextPayload,
  encodeUriPayload,
} from '../../../src/domain/nfc/wellKnownRecords';
import {
  encodeWifiAttributes,
  WIFI_ATTRIBUTES,
} from '../../../src/domain/nfc/wifiRecord';

const WPA2_PERSONAL = [0x00, 0x20];

export const buildRecord = (tnf, type, payload) => ({
  tnf,
  type: utf8fromString(type),
  id: [],
  payload,
});

export const buildUriRecord = uri =>
  buildRecord(TNF.wellKnown, 'U', encodeUriPayload(uri));

export const buildTextRecord = text =>
  buildRecord(TNF.wellKnown, 'T', encodeTextPayload(text, 'en'));

export const buildSmartPoster = records =>
  buildRecord(TNF.wellKnown, 'Sp', encodeNdefMessage(records));

export const buildApplicationRecord = packageName =>
  buildRecord(TNF.external, 'android.com:pkg', utf8fromString(packageName));

export const buildWifiRecord = (ssid, password) => {
  const credential = encodeWifiAttributes([
    {type: WIFI_ATTRIBUTES.ssid, value: utf8fromString(ssid)},
    {type: WIFI_ATTRIBUTES.authenticationType, value: WPA2_PERSONAL},
    {type: WIFI_ATTRIBUTES.networkKey, value: utf8fromString(password)},
  ]);
  return buildRecord(
    TNF.mime,
    'application/vnd.wfa.wsc',
    encodeWifiAttributes([
      {type: WIFI_ATTRIBUTES.credential, value: credential},
    ]),
  );
};

export const buildTag = (records, overrides) => ({
  uid: '04a25b1ac86e80',
  tagType: 'NFC Forum Type 2',
  capacityBytes: 492,
  isWritable: true,
  message: encodeNdefMessage(records),
  ...overrides,
});
