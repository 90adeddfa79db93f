import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';

import {chromium} from 'playwright-core';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = 'build/preview';
const LOOPBACK_ADDRESS = '127.0.0.1';
const CACHE_DURATION_SECONDS = 3600;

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
    args: [
      '--font-render-hinting=none',
      '--disable-lcd-text',
      // No host but the preview server is reachable.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
    ],
  });

const startPreviewServer = async () => {
  const server = createServer(
    sirv(PREVIEW_DIRECTORY, {maxAge: CACHE_DURATION_SECONDS}),
  );
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return server;
};

/**
 * Opens a page with empty storage, whose relative URLs load the built preview.
 * `errors` collects console errors, failed requests among them, and uncaught exceptions.
 */
export const openPreviewPage = async (browser, contextOptions) => {
  const server = await startPreviewServer();
  const origin = `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
  const page = await browser.newPage({
    baseURL: origin,
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  page.on('close', () => server.close());
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return {page, origin, errors};
};
