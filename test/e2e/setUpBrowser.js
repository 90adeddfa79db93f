import {
  launchBrowser,
  openPreviewPage,
} from '../../scripts/screenshots/previewBrowser';

const PHONE_VIEWPORT = {width: 390, height: 844};

/** Gives each test a fresh `session.page`, and fails it on a console error. */
export const setUpBrowser = (viewport = PHONE_VIEWPORT) => {
  const session = {};
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  beforeEach(async () => {
    Object.assign(session, await openPreviewPage(browser, {viewport}));
  });
  afterEach(async () => {
    await session.page.close();
    expect(session.errors).toEqual([]);
  });
  afterAll(() => browser.close());

  return session;
};
