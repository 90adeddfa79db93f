import {
  buildEmailDetection,
  buildPasswordDetection,
} from '../../domain/exposure/exposureFindings';
import {
  getPasswordError,
  maskEmail,
  parseEmail,
} from '../../domain/exposure/exposureInput';
import {getBlockingStatus} from '../../domain/exposure/exposureObstacles';
import {EXPOSURE_TARGETS} from '../../domain/exposure/exposureTargets';
import {isCommonPassword} from '../../domain/exposure/isCommonPassword';
import {splitDigest} from '../../domain/exposure/passwordRange';
import {insertExposureResult} from '../../storage/exposure/exposureRepository';

/**
 * @typedef {object} ExposureOutcome Only "done" stores anything.
 * @property {'done' | 'invalid_input' | 'needs_internet' | 'no_source' | 'error' | 'cancelled'} status
 * @property {string} [resultId] With "done".
 * @property {number} [occurrenceCount] With "done", for a password. It is never stored.
 * @property {boolean} [isCommon] Likewise: whether the bundled list has the password.
 * @property {string} [message] With "invalid_input", for the user.
 * @property {string} [reason] With "error"; see exposureObstacles.js.
 */

/** Builds `checkEmail` and `checkPassword`, which take the input and an `AbortSignal`. */
export const createExposureChecks = context => {
  const {platform, database, clock, settings, scans, findings} = context;

  const isOnline = async () =>
    (await platform.localNetwork.getNetworkState()).isOnline;

  /** Resolves with the source's "ok" result, or else with the check's outcome. */
  const querySource = async ({sourceKey}, signal, sendQuery) => {
    const sourceUrl = (await settings.getSettings())[sourceKey];
    const status = getBlockingStatus({isOnline: await isOnline(), sourceUrl});
    if (status !== null) {
      return {status};
    }
    const response = await sendQuery({sourceUrl, signal});
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    const hasGoneOffline = response.status === 'error' && !(await isOnline());
    return hasGoneOffline ? {status: 'needs_internet'} : response;
  };

  // The scan starts after the response, so that a failed check leaves no record.
  const storeResult = (fields, buildDetection) =>
    scans.runScan({kind: 'exposure'}, async ({scanId}) => {
      const result = {
        ...fields,
        id: scanId,
        breachCount: fields.breaches.length,
        checkedAt: clock.now(),
      };
      // First, so that an interruption leaves no breach without its finding.
      if (result.found) {
        await findings.recordFindings({detected: [buildDetection(result)]});
      }
      await insertExposureResult(database, result);
      context.onRecordsChanged(['ExposureResult']);
      return result.id;
    });

  /** @returns {Promise<ExposureOutcome>} */
  const checkEmail = async (input, signal) => {
    const {email, error} = parseEmail(input);
    if (error) {
      return {status: 'invalid_input', message: error};
    }
    const response = await querySource(
      EXPOSURE_TARGETS.email,
      signal,
      options => platform.exposureSource.checkEmail(email, options),
    );
    if (response.status !== 'ok') {
      return response;
    }
    const {found, breaches} = response;
    const resultId = await storeResult(
      {targetKind: 'email', targetLabel: maskEmail(email), found, breaches},
      result => buildEmailDetection(result, platform.crypto.computeSha1(email)),
    );
    return {status: 'done', resultId};
  };

  /** @returns {Promise<ExposureOutcome>} */
  const checkPassword = async (password, signal) => {
    const error = getPasswordError(password);
    if (error) {
      return {status: 'invalid_input', message: error};
    }
    const {prefix, suffix} = splitDigest(platform.crypto.computeSha1(password));
    const response = await querySource(
      EXPOSURE_TARGETS.password,
      signal,
      options => platform.exposureSource.checkPasswordPrefix(prefix, options),
    );
    if (response.status !== 'ok') {
      return response;
    }
    const occurrenceCount = response.countsBySuffix.get(suffix) ?? 0;
    const found = occurrenceCount > 0;
    const resultId = await storeResult(
      {targetKind: 'password', targetLabel: 'password', found, breaches: []},
      buildPasswordDetection,
    );
    return {
      status: 'done',
      resultId,
      occurrenceCount,
      isCommon: isCommonPassword(password),
    };
  };

  return {checkEmail, checkPassword};
};
