import {createPagePool} from '../../scripts/screenshots/createPagePool';

let pagePool;

beforeAll(async () => {
  pagePool = await createPagePool();
});

afterAll(() => pagePool.close());

/** Runs `operation(page)` on a page with empty storage, and fails on a console error. */
export const runWithPage = operation =>
  pagePool.runWithPage(async ({page, errors}) => {
    await operation(page);
    expect(errors).toEqual([]);
  });
