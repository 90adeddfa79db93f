const TOO_MANY_REQUESTS = 429;

const buildError = reason => ({status: 'error', reason});

/**
 * Converts a result of `sendRequest` to a source's result.
 * @param {(body: string) => ?object} parseBody Returns null for a malformed body.
 * @returns {{status: 'ok'} | {status: 'error', reason: string}}
 *   An "ok" result also has the fields that `parseBody` returned.
 */
export const readResponse = ({failure, statusCode, body}, parseBody) => {
  if (failure) {
    return buildError(failure);
  }
  if (statusCode === TOO_MANY_REQUESTS) {
    return buildError('rate_limited');
  }
  if (statusCode < 200 || statusCode > 299) {
    return buildError('refused');
  }
  const content = parseBody(body);
  return content ? {status: 'ok', ...content} : buildError('invalid_response');
};
