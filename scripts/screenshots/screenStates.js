import {readdirSync} from 'node:fs';
import path from 'node:path';

import {createPhoneDriver} from './createPhoneDriver';

const STATES_DIRECTORY = path.resolve('scripts/screenshots/states');

/**
 * @typedef {object} ScreenState
 * @property {string} name
 * @property {object} [query] Preview parameters, such as `{scenario: 'cafe'}`.
 * @property {(phone: object) => Promise<void>} [prepare] Receives a `createPhoneDriver` result.
 * @property {string | RegExp} expectedText Proves that the state was reached.
 */

/** Loads the default export of every file in states/, prefixing names with the file's. */
export const loadScreenStates = () =>
  readdirSync(STATES_DIRECTORY).flatMap(fileName =>
    require(path.join(STATES_DIRECTORY, fileName)).default.map(state => ({
      ...state,
      name: `${path.parse(fileName).name}-${state.name}`,
    })),
  );

/** Loads the app in `page` with answered permissions and no latency, unless `query` differs. */
export const openPhone = async (page, query) => {
  const parameters = new URLSearchParams({
    permissions: 'answered',
    latency: 0,
    ...query,
  });
  await page.goto(`/phone.html?${parameters}`);
  await page.getByRole('heading').first().waitFor();
  return createPhoneDriver(page);
};

export const showScreenState = async (page, {query, prepare, expectedText}) => {
  const phone = await openPhone(page, query);
  await prepare?.(phone);
  await phone.waitForText(expectedText);
  await page.evaluate(() => document.fonts.ready);
};
