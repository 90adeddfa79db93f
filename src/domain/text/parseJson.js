import {parseJson as decodeJson, pipe, safeParse, string} from 'valibot';

/** Returns the content of the JSON `text` if it matches the valibot `schema`, or else null. */
export const parseJson = (text, schema) => {
  const result = safeParse(pipe(string(), decodeJson(), schema), text, {
    abortEarly: true,
  });
  return result.success ? result.output : null;
};
