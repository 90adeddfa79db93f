import {buildReadSummary, describePayload} from '../payloads/describePayload';
import {describePayloadWarnings} from '../payloads/payloadWarnings';
import {redactSecrets} from '../payloads/redactSecrets';
import {parseQrPayload} from './parseQrPayload';

/** Builds the fields of a QrRead. Each derives from the redacted text, so none holds a secret. */
export const buildQrRead = text => {
  const raw = redactSecrets(text);
  const payload = parseQrPayload(raw);
  return {
    raw,
    isRedacted: raw !== text,
    parsedType: payload.parsedType,
    host: payload.host,
    warnings: payload.warnings,
    summary: buildReadSummary(
      describePayload(payload),
      describePayloadWarnings(payload),
    ),
  };
};
