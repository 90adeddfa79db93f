import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

export const STORAGE_DIRECTORY = `${
  Platform.OS === 'ios' ? fs.LibraryDirectoryPath : fs.DocumentDirectoryPath
}/picket`;

/** Creates `directory` and its parents, and excludes it from iCloud backup. */
export const createDirectory = directory =>
  fs.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});

const createParentDirectory = path =>
  createDirectory(path.slice(0, path.lastIndexOf('/')));

// unlink rejects for a missing path, on Android with no distinct error code.
export const deletePath = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

export const files = {
  dataDirectory: `${STORAGE_DIRECTORY}/data`,
  cacheDirectory: `${fs.CachesDirectoryPath}/picket`,
  writeFile: async (path, content, encoding) => {
    await createParentDirectory(path);
    await fs.writeFile(path, content, encoding);
  },
  copyFile: async (sourcePath, destinationPath) => {
    await createParentDirectory(destinationPath);
    // iOS refuses to copy over an existing file.
    await deletePath(destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  },
  hasFile: path => fs.exists(path),
  listFileNames: async directory =>
    (await fs.exists(directory)) ? fs.readdir(directory) : [],
  deletePath,
};
