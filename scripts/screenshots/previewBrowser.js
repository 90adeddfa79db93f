import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {chromium} from 'playwright-core';

const PREVIEW_DIRECTORY = 'build/preview';
// Playwright answers every request from PREVIEW_DIRECTORY, so no socket is opened.
export const PREVIEW_ORIGIN = 'http://localhost';

const runViteBuild = mode =>
  execFileSync(
    'npx',
    ['vite', 'build', '--mode', mode, '--logLevel', 'error'],
    {
      env: {...process.env, NODE_ENV: mode},
      stdio: 'inherit',
    },
  );

/** Builds the preview with React's development checks, so that they reach the console. */
export const buildPreview = () => runViteBuild('development');

export const buildProductionPreview = () => runViteBuild('production');

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  });

/**
 * Opens a page with empty storage. `errors` collects console errors, uncaught
 * exceptions and requests to any other origin.
 */
export const openPreviewPage = async (browser, contextOptions) => {
  const page = await browser.newPage({
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  await page.route('**/*', route => {
    const url = new URL(route.request().url());
    if (url.origin !== PREVIEW_ORIGIN) {
      errors.push(`Unexpected request to ${url}`);
      return route.abort();
    }
    return route.fulfill({path: path.join(PREVIEW_DIRECTORY, url.pathname)});
  });
  return {page, errors};
};
