import {basename, dirname} from 'node:path';

import {name as appName} from '../../../app.json';
import {version} from '../../../package.json';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../../src/theme/palette';
import {ADAPTER_FILES} from './support/adapterUsage';
import {KOTLIN_FILES} from './support/androidModules';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  listChildElements,
  listPaths,
  readSourceFiles,
  readText,
  readXml,
} from './support/projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
const XML_FILES = readSourceFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/);

/** Returns each resource that the file at `path` defines, as "type/name". */
const listResources = path => {
  const [type] = basename(dirname(path)).split('-');
  return type === 'values'
    ? listChildElements(readXml(path)).map(
        ({name, attributes}) => `${name}/${attributes.name}`,
      )
    : [`${type}/${basename(path).split('.')[0]}`];
};

const referencedResources = new Set([
  ...findCaptures(KOTLIN_FILES, /(?<![\w.])R\.(\w+\.\w+)/g).map(reference =>
    reference.replace('.', '/'),
  ),
  ...findCaptures(XML_FILES, /[">]@(\w+\/[\w.]+)/g),
  ...findCaptures(ADAPTER_FILES, /smallIcon: '(\w+)'/g).map(
    name => `drawable/${name}`,
  ),
]);

describe('resources', () => {
  it.each(XML_FILES)('$path is well-formed', ({path}) => {
    expect(() => readXml(path)).not.toThrow();
  });

  it.each([...referencedResources])('%s exists', resource => {
    expect(
      listPaths(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(listResources),
    ).toContain(resource);
  });

  it.each([
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ])('%s has the header colour of the palette', (directory, palette) => {
    expect(readText(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
      `<color name="header">${palette.header}</color>`,
    );
  });
});

describe('Kotlin sources', () => {
  const sourceFiles = readSourceFiles('android', /src.main.+\.kt$/);

  it.each(
    findCaptures(
      KOTLIN_FILES,
      /^import (app\.picket\.(?!R$|BuildConfig$)\S+)/gm,
    ),
  )('declare the imported %s', importPath => {
    const [, packageName, name] = importPath.match(/^([a-z.]+)\.(\w+)/);
    const packageFiles = sourceFiles.filter(({text}) =>
      text.includes(`package ${packageName}\n`),
    );

    expect(
      findCaptures(
        packageFiles,
        /\b(?:class|interface|object|typealias|val|fun(?! interface)) (?:<.+?> )?(?:\w+\.)?(\w+)/g,
      ),
    ).toContain(name);
  });

  it('start the component that index.js registers', () => {
    expect(
      findCaptures(KOTLIN_FILES, /getMainComponentName\(\): String = "(\w+)"/g),
    ).toEqual([appName]);
  });
});

describe('app/build.gradle', () => {
  const buildScript = readText('android/app/build.gradle');

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName = "${version}"`);
  });

  it('does not sign releases with the debug key', () => {
    expect(buildScript).not.toContain('signingConfigs.debug');
  });
});
