import {launchBrowser, openPreviewPage} from './previewBrowser';

export const PHONE_VIEWPORT = {width: 390, height: 844};

const resetPreview = async ({page, origin, errors}) => {
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb',
  });
  await devTools.detach();
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({colorScheme: 'light'});
  errors.length = 0;
};

/** Launches Chromium and reuses its pages, since opening one takes longer than most states. */
export const createPagePool = async () => {
  const browser = await launchBrowser();
  const idlePreviews = [];

  /** Runs `operation({page, errors})` on a phone-sized page with empty storage. */
  const runWithPage = async operation => {
    const preview = idlePreviews.pop() ?? (await openPreviewPage(browser));
    await resetPreview(preview);
    try {
      return await operation(preview);
    } finally {
      idlePreviews.push(preview);
    }
  };

  return {runWithPage, close: () => browser.close()};
};
