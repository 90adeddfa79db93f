/** A file system over `files`, a plain object from path to `{content, encoding}`. */
export const createFakeFiles = files => {
  let writeError = null;

  const writeFile = async (path, content, encoding) => {
    if (writeError) {
      throw writeError;
    }
    files[path] = {content, encoding};
  };

  const listPaths = directory =>
    Object.keys(files).filter(path => path.startsWith(`${directory}/`));

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    writeFile,
    copyFile: async (sourcePath, destinationPath) => {
      if (!(sourcePath in files)) {
        throw new Error(
          `ENOENT: no such file or directory, open '${sourcePath}'`,
        );
      }
      const {content, encoding} = files[sourcePath];
      await writeFile(destinationPath, content, encoding);
    },
    hasFile: async path => path in files,
    listFileNames: async directory =>
      listPaths(directory).map(path => path.slice(directory.length + 1)),
    deletePath: async path => {
      [path, ...listPaths(path)].forEach(
        deletedPath => delete files[deletedPath],
      );
    },
    simulator: {
      getFiles: () => files,
      setWriteError: error => {
        writeError = error;
      },
    },
  };
};
