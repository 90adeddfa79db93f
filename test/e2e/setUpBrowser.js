import {
  launchBrowser,
  openPreviewPage,
  resetPreviewPage,
} from '../../scripts/screenshots/previewBrowser';

const PHONE_VIEWPORT = {width: 390, height: 844};

/** Gives each test `session.page` with empty storage, and fails it on a console error. */
export const setUpBrowser = (viewport = PHONE_VIEWPORT) => {
  const session = {};
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
    Object.assign(session, await openPreviewPage(browser, {viewport}));
  });
  afterEach(async () => {
    await resetPreviewPage(session.page);
    expect(session.errors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  return session;
};
