import {toHex} from '@exodus/bytes/hex.js';

import {separateBytes} from '../binary/hexFormat';
import {describePayload} from '../payloads/describePayload';
import {formatCount} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';
import {MAX_MESSAGE_BYTES, MAX_RECORD_COUNT} from './parseNdefMessage';

const MAX_DISPLAYED_BYTES = 1024;

// The index is the type name format.
const TNF_LABELS = [
  'Empty',
  'Well-known',
  'MIME',
  'Absolute URI',
  'External',
  'Unknown',
  'Chunk',
  'Reserved',
];

const UNDECODED_VERDICTS = {
  empty: {
    tone: 'neutral',
    icon: 'tag-outline',
    title: 'This tag is empty',
    message: 'It holds no records, so tapping it does nothing.',
  },
  not_ndef: {
    tone: 'neutral',
    icon: 'credit-card-wireless-outline',
    title: 'No readable records',
    message:
      'Bank cards, travel passes and door keys use private formats. If you expected a link, hold the tag still and try again.',
  },
  truncated_message: {
    tone: 'medium',
    icon: 'file-alert-outline',
    title: 'This tag’s data is cut short',
    message:
      'Picket couldn’t check it. Read it again, and don’t trust it if this repeats.',
  },
  message_too_large: {
    tone: 'medium',
    icon: 'file-alert-outline',
    title: 'This tag holds too much to check',
    message: `Picket checks up to ${MAX_RECORD_COUNT} records and ${MAX_MESSAGE_BYTES / 1024} KB.`,
  },
};

/** Words the result of `inspectTag` as `{tone, icon, title, message}`. */
export const describeTagVerdict = ({status, records, warnings}) => {
  if (status !== 'decoded') {
    return UNDECODED_VERDICTS[status];
  }
  const message = `${formatCount(records.length, 'record')} read. Nothing was opened.`;
  if (warnings.length > 0) {
    const title = `${formatCount(warnings.length, 'warning')} on this tag`;
    return {tone: warnings[0].severity, icon: 'alert-outline', title, message};
  }
  const binaryCount = records.filter(({kind}) => kind === 'binary').length;
  if (binaryCount > 0) {
    return {
      tone: 'neutral',
      icon: 'help-circle-outline',
      title: `${formatCount(binaryCount, 'record')} not checked`,
      message: 'Picket doesn’t know the format. Another app may act on it.',
    };
  }
  return {
    tone: 'pass',
    icon: 'check-circle-outline',
    title: 'No warning signs',
    message,
  };
};

/** Words the heading of a decoded record, in the shape of `describePayload`. */
export const describeRecord = ({kind, decoded, content, byteCount}) => {
  if (kind === 'application') {
    return {
      icon: 'android',
      label: 'Android app',
      title: escapeUntrustedText(content.text),
    };
  }
  if (decoded === null && content.parsedType === 'text') {
    return {
      icon: 'file-outline',
      label: 'Data',
      title: formatCount(byteCount, 'byte'),
    };
  }
  return describePayload(content);
};

/** For example "Well-known · T · en · UTF-8". */
export const formatRecordType = ({tnf, type, language, encoding}) =>
  escapeUntrustedText(
    [TNF_LABELS[tnf], type, language, encoding].filter(Boolean).join(' · '),
  );

export const formatUid = uid => separateBytes(uid, ':') || 'Not reported';

export const formatMessageHex = message => {
  const hex = separateBytes(
    toHex(message.subarray(0, MAX_DISPLAYED_BYTES)),
    ' ',
  );
  const omittedCount = message.length - MAX_DISPLAYED_BYTES;
  return omittedCount > 0
    ? `${hex} … and ${formatCount(omittedCount, 'more byte')}`
    : hex;
};
