import {execFile, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import {isIsolated} from './isolation';

const killProcessGroup = async child => {
  const exit = once(child, 'exit');
  process.kill(-child.pid, 'SIGKILL');
  await exit;
};

const isRunning = child =>
  child.pid !== undefined &&
  child.exitCode === null &&
  child.signalCode === null;

/** Creates a network namespace with only a loopback interface, and a private `directory`. */
export const createNamespace = name => {
  if (!isIsolated()) {
    throw new Error('The test LAN must be built inside runIsolated');
  }
  const directory = fs.mkdtempSync(`/run/${name}-`);
  const namespaceName = path.basename(directory);
  const prefix = ['netns', 'exec', namespaceName];
  const children = [];
  execFileSync('ip', ['netns', 'add', namespaceName]);
  execFileSync('ip', ['-netns', namespaceName, 'link', 'set', 'lo', 'up']);

  /** Resolves with the standard output, or rejects if the exit code is not 0. */
  const runCommand = async (command, args = [], options = {}) => {
    const {stdout} = await promisify(execFile)(
      'ip',
      [...prefix, command, ...args],
      options,
    );
    return stdout;
  };

  /** Returns a ChildProcess, whose process group `destroy` kills. */
  const startProcess = (command, args = [], options = {}) => {
    const child = spawn('ip', [...prefix, command, ...args], {
      stdio: 'ignore',
      ...options,
      detached: true,
    });
    children.push(child);
    return child;
  };

  /** Writes `fileName` in `directory`, and returns its path. */
  const writeFile = (fileName, content) => {
    const filePath = path.join(directory, fileName);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, content);
    return filePath;
  };

  return {
    name,
    namespaceName,
    directory,
    runCommand,
    startProcess,
    writeFile,
    runIpCommands: lines =>
      runCommand('ip', [
        '-batch',
        writeFile('ip.batch', `${lines.join('\n')}\n`),
      ]),
    destroy: async () => {
      await Promise.all(children.filter(isRunning).map(killProcessGroup));
      execFileSync('ip', ['netns', 'delete', namespaceName]);
    },
  };
};
