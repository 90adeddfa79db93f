// Usage: npm run screenshots -- [name filter ...] [--variants light,dark,narrow,wide,large-text]
import {mkdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import pLimit from 'p-limit';

import {createPagePool, PHONE_VIEWPORT} from './createPagePool';
import {buildPreview} from './previewBrowser';
import {loadScreenStates, showScreenState} from './screenStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const REDRAW_DELAY_MS = 200;

const DEFAULT_VARIANT = {
  ...PHONE_VIEWPORT,
  colorScheme: 'light',
  fontScale: 1,
};
const VARIANTS = {
  light: DEFAULT_VARIANT,
  dark: {...DEFAULT_VARIANT, colorScheme: 'dark'},
  narrow: {...DEFAULT_VARIANT, width: 320, height: 640},
  wide: {...DEFAULT_VARIANT, width: 430, height: 932},
  'large-text': {...DEFAULT_VARIANT, width: 360, height: 780, fontScale: 1.5},
};

// Runs in the page. Like a phone's font scale, it enlarges text but not icons,
// whose size is an inline style. It does not know maxFontSizeMultiplier.
const applyFontScale = fontScale => {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const {style} of rules.filter(rule => rule.style)) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style[property]?.endsWith('px')) {
        style[property] = `calc(${style[property]} * var(--font-scale))`;
      }
    }
  }
  document.documentElement.style.setProperty('--font-scale', fontScale);
};

const captureVariant = async (page, stateName, variantName) => {
  const {width, height, colorScheme, fontScale} = VARIANTS[variantName];
  await page.setViewportSize({width, height});
  await page.emulateMedia({colorScheme});
  await page.evaluate(applyFontScale, fontScale);
  await page.waitForTimeout(REDRAW_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${stateName}.${variantName}.png`),
  });
};

const captureState = async ({page, errors}, state, variantNames) => {
  try {
    await showScreenState(page, state);
  } catch (error) {
    errors.push(error.message);
  }
  for (const variantName of variantNames) {
    await captureVariant(page, state.name, variantName);
  }
  if (errors.length > 0) {
    console.error(`${state.name} failed:\n${errors.join('\n')}`);
    process.exitCode = 1;
  }
};

const captureScreenshots = async () => {
  const {values, positionals: nameFilters} = parseArgs({
    allowPositionals: true,
    options: {variants: {type: 'string', default: 'light,dark'}},
  });
  const states = loadScreenStates().filter(
    ({name}) =>
      nameFilters.length === 0 ||
      nameFilters.some(filter => name.startsWith(filter)),
  );

  buildPreview();
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const pagePool = await createPagePool();
  await pLimit(availableParallelism()).map(states, state =>
    pagePool.runWithPage(preview =>
      captureState(preview, state, values.variants.split(',')),
    ),
  );
  await pagePool.close();
  console.log(`Captured ${states.length} states in ${OUTPUT_DIRECTORY}`);
};

captureScreenshots();
