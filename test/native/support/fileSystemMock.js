// Replaces @dr.pogodin/react-native-fs, with the stricter platform's errors.
import {posix} from 'node:path';

export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/files';
export const LibraryDirectoryPath = '/library';

/** Maps a path to `{content}` for a file, or to `{options}` for a directory. */
export const entries = new Map();

const assertExists = path => {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
};

export const exists = async path => entries.has(path);

export const mkdir = async (path, options) => {
  if (path !== '/' && !entries.has(posix.dirname(path))) {
    await mkdir(posix.dirname(path));
  }
  entries.set(path, {options});
};

export const writeFile = async (path, content) => {
  assertExists(posix.dirname(path));
  entries.set(path, {content});
};

export const copyFile = async (sourcePath, destinationPath) => {
  assertExists(sourcePath);
  if (entries.has(destinationPath)) {
    throw new Error('An item with the same name already exists');
  }
  await writeFile(destinationPath, entries.get(sourcePath).content);
};

export const readdir = async directory => {
  assertExists(directory);
  return [...entries.keys()]
    .filter(path => posix.dirname(path) === directory)
    .map(path => posix.basename(path));
};

export const unlink = async deletedPath => {
  assertExists(deletedPath);
  [...entries.keys()]
    .filter(path => `${path}/`.startsWith(`${deletedPath}/`))
    .forEach(path => entries.delete(path));
};
