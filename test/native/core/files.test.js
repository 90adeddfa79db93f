import {files} from '../../../src/native/core/files';
import {entries} from '../support/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/fileSystemMock'),
);

const REPORT_DIRECTORY = `${files.dataDirectory}/reports`;
const REPORT_PATH = `${REPORT_DIRECTORY}/report.pdf`;

beforeEach(() => entries.clear());

it('creates the parent directories of a written file', async () => {
  await files.writeFile(REPORT_PATH, 'content', 'utf8');

  expect(await files.listFileNames(REPORT_DIRECTORY)).toEqual(['report.pdf']);
});

it('excludes the directory of a written file from iCloud backup', async () => {
  await files.writeFile(REPORT_PATH, 'content', 'utf8');

  expect(entries.get(REPORT_DIRECTORY).options).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('copies over an existing file', async () => {
  const copyPath = `${files.cacheDirectory}/report.pdf`;
  await files.writeFile(copyPath, 'old', 'utf8');
  await files.writeFile(REPORT_PATH, 'new', 'utf8');

  await files.copyFile(REPORT_PATH, copyPath);

  expect(entries.get(copyPath).content).toBe('new');
});

it('lists a missing directory as empty', async () => {
  expect(await files.listFileNames(REPORT_DIRECTORY)).toEqual([]);
});

it('deletes a missing path without an error', async () => {
  await expect(files.deletePath(REPORT_PATH)).resolves.toBeUndefined();
});
