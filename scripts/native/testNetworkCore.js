// Runs the JUnit tests of every android/network-core package, or of the named ones.
import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {compilePackage, listPackages} from './compileNetworkCore';

const runPackageTests = packageName => {
  const classPath = compilePackage('test', packageName);
  const [testJar] = classPath.split(path.delimiter);
  const {error, status} = spawnSync(
    'java',
    [
      `--class-path=${classPath}`,
      'org.junit.platform.console.ConsoleLauncher',
      `--scan-classpath=${testJar}`,
      '--disable-banner',
      '--fail-if-no-tests',
      ...(process.stdout.isTTY ? [] : ['--disable-ansi-colors']),
    ],
    {stdio: 'inherit'},
  );
  if (error) {
    throw error;
  }
  return status === 0;
};

const availablePackages = listPackages('test');
const requestedPackages = process.argv.slice(2);
const unknownPackage = requestedPackages.find(
  name => !availablePackages.includes(name),
);

if (unknownPackage) {
  console.error(
    `Unknown package "${unknownPackage}". Expected one of: ${availablePackages.join(', ')}.`,
  );
  process.exitCode = 1;
} else {
  const packages =
    requestedPackages.length > 0 ? requestedPackages : availablePackages;
  const hasPassed = packages.map(runPackageTests).every(Boolean);
  process.exitCode = hasPassed ? 0 : 1;
}
