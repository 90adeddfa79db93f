// Writes the list that src/domain/settings/licenses.js reads: every production
// dependency, direct or transitive, with its license and notice files.
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const OUTPUT_PATH = 'src/assets/generated/licenseList.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice|third.party)/i;

// The app bundles data that is generated from these development dependencies.
const DATA_PACKAGES = ['dejavu-fonts-ttf', 'oui-data'];

// Libraries list these as dependencies, but they run only on the build machine.
const BUILD_TOOL_PATTERN =
  /^(@types\/|@expo\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|babel-|hermes-compiler$|metro-source-map$|yargs$)/;

const readManifest = directory =>
  JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));

// require.resolve fails for a package whose "exports" omits package.json.
const findPackageDirectory = (name, parentDirectory) =>
  createRequire(path.resolve(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    .map(modulesDirectory => path.join(modulesDirectory, name))
    .find(directory => existsSync(directory));

const collectDependencies = (parentDirectory, directories = new Set()) => {
  const names = Object.keys(readManifest(parentDirectory).dependencies ?? {});
  for (const name of names.filter(item => !BUILD_TOOL_PATTERN.test(item))) {
    const directory = findPackageDirectory(name, parentDirectory);
    if (!directories.has(directory)) {
      collectDependencies(directory, directories.add(directory));
    }
  }
  return directories;
};

// The files are wrapped for a terminal, so each paragraph is joined into one line.
const readParagraphs = directory =>
  readdirSync(directory, {withFileTypes: true})
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap(({name}) =>
      readFileSync(path.join(directory, name), 'utf8').split(/\n\s*\n/),
    )
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

const describePackage = directory => {
  const {name, version, license} = readManifest(directory);
  const paragraphs = readParagraphs(directory);
  return {
    id: `${name}@${version}`,
    name,
    version,
    license: license.startsWith('SEE LICENSE') ? 'Own licence' : license,
    paragraphs:
      paragraphs.length > 0
        ? paragraphs
        : [
            `Its authors publish ${name} under the ${license} licence, without a licence file.`,
          ],
  };
};

const dataDirectories = DATA_PACKAGES.map(name =>
  findPackageDirectory(name, '.'),
);
const packagesById = new Map(
  [...collectDependencies('.'), ...dataDirectories]
    .map(describePackage)
    .map(entry => [entry.id, entry]),
);
const entries = [...packagesById.values()].sort((left, right) =>
  left.name.localeCompare(right.name, 'en'),
);

// Most paragraphs occur in many packages, so each is stored once.
const texts = [...new Set(entries.flatMap(entry => entry.paragraphs))];
const packages = entries.map(({paragraphs, ...entry}) => ({
  ...entry,
  textIndexes: paragraphs.map(paragraph => texts.indexOf(paragraph)),
}));

writeFileSync(OUTPUT_PATH, JSON.stringify({packages, texts}));
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
