// Builds the release bundle of each platform, compiles it to Hermes bytecode and checks its content.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import reactNativeConfig from '../../react-native.config';
import licenseList from '../../src/assets/generated/licenseList.json';
import reportFonts from '../../src/assets/generated/reportFonts.json';
import vendorTable from '../../src/assets/generated/vendorTable.json';
import {
  findDevelopmentSources,
  findUnlinkedLibraries,
  isModuleImportedDynamically,
  isModuleRequiredLazily,
  parseModules,
} from './bundleChecks';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};
const BYTES_PER_MEGABYTE = 1e6;

// Large modules that must not load at start-up, each with a string that only its code contains.
const LAZY_MODULES = [
  {name: 'the license list', marker: licenseList.packages[0].id},
  {name: 'the password list', marker: 'diceware-common'},
  {name: 'the vendor table', marker: vendorTable.entries.slice(0, 100)},
];
const DYNAMIC_MODULES = [
  {name: 'fontkit', marker: 'Unknown font format'},
  {name: 'pdf-lib', marker: 'Input to `PDFDocument.embedFont`'},
  {name: 'the report fonts', marker: reportFonts.regular.slice(0, 100)},
];

const runCommand = (command, args) => {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert(
    status === 0,
    `${command} ${args.join(' ')} failed:\n${stdout}${stderr}`,
  );
  return {stdout, stderr};
};

const runReactNative = args =>
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const assertEmpty = (items, message) =>
  assert(items.length === 0, `${message}: ${items.join(', ')}`);

const checkAutolinking = () => {
  const {stdout, stderr} = runReactNative(['config']);
  assert(stderr === '', `Autolinking printed a warning:\n${stderr}`);
  const libraries = Object.values(JSON.parse(stdout).dependencies);
  for (const platform of PLATFORMS) {
    const linkedLibraries = libraries.filter(
      ({platforms}) => platforms[platform],
    );
    console.log(`${platform}: ${linkedLibraries.length} libraries autolinked`);
  }
};

const buildBundle = platform => {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(directory, {recursive: true});
  // As in the Gradle and Xcode builds, minification is left to Hermes.
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  runCommand(HERMESC_PATHS[process.platform], [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {bundlePath, sourceMapPath, bytecodePath};
};

const readSourcePaths = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );

const checkLazyLoading = (platform, bundlePath) => {
  const modules = parseModules(readFileSync(bundlePath, 'utf8'));
  for (const {name, marker} of LAZY_MODULES) {
    assert(
      isModuleRequiredLazily(modules, marker),
      `The ${platform} bundle does not require ${name} lazily`,
    );
  }
  for (const {name, marker} of DYNAMIC_MODULES) {
    assert(
      isModuleImportedDynamically(modules, marker),
      `The ${platform} bundle does not load ${name} through import() only`,
    );
  }
};

const checkBundle = (platform, {bundlePath, sourceMapPath, bytecodePath}) => {
  const sourcePaths = readSourcePaths(sourceMapPath);
  assert(
    sourcePaths.includes('App.js'),
    `${sourceMapPath} does not list App.js`,
  );
  assertEmpty(
    findDevelopmentSources(sourcePaths),
    `The ${platform} bundle contains development code`,
  );
  assertEmpty(
    findUnlinkedLibraries(
      sourcePaths,
      reactNativeConfig.dependencies,
      platform,
    ),
    `The ${platform} bundle imports libraries that are not linked`,
  );
  checkLazyLoading(platform, bundlePath);
  const sizeMegabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${sizeMegabytes.toFixed(1)} MB of bytecode`,
  );
};

checkAutolinking();
for (const platform of PLATFORMS) {
  checkBundle(platform, buildBundle(platform));
}
