import {
  findDevelopmentSources,
  findUnlinkedLibraries,
  isModuleImportedDynamically,
  isModuleRequiredLazily,
  parseModules,
} from '../../scripts/native/bundleChecks';

it('finds sources from the development directories of the project only', () => {
  const sourcePaths = [
    'App.js',
    'dev/scenarios.js',
    'test/support/renderApp.js',
    'node_modules/library/dev/index.js',
  ];

  expect(findDevelopmentSources(sourcePaths)).toEqual([
    'dev/scenarios.js',
    'test/support/renderApp.js',
  ]);
});

it.each([
  ['android', []],
  ['ios', ['android-library']],
])(
  'finds the bundled libraries that %s does not link',
  (platform, expectedNames) => {
    const dependencies = {'android-library': {platforms: {ios: null}}};

    expect(
      findUnlinkedLibraries(
        ['node_modules/android-library/index.js'],
        dependencies,
        platform,
      ),
    ).toEqual(expectedNames);
  },
);

it.each([
  [
    'inside a function',
    true,
    'exports.getTable = () => require(dependencyMap[0]);',
  ],
  ['at module scope', false, 'var table = require(dependencyMap[0]);'],
  ['nowhere', false, ''],
])(
  'reports a module that is required %s as lazy: %s',
  (location, isLazy, importerCode) => {
    const bundleCode = `
    __d(function (require, exports, dependencyMap) {${importerCode}}, 1, [2]);
    __d(function (require, exports, dependencyMap) {exports.table = "marker";}, 2, []);`;

    expect(isModuleRequiredLazily(parseModules(bundleCode), 'marker')).toBe(
      isLazy,
    );
  },
);

describe('a dependency of a feature module', () => {
  const DYNAMIC_IMPORT = 'asyncRequire(dependencyMap[0], dependencyMap.paths);';

  const buildModules = entryCode =>
    parseModules(`
    __d(function (require, exports, dependencyMap) {${entryCode}}, 0, [1]);
    __d(function (require, exports, dependencyMap) {require(dependencyMap[0]);}, 1, [2]);
    __d(function (require, exports, dependencyMap) {exports.font = "marker";}, 2, []);`);

  it('is dynamic if the entry point loads the feature with import()', () => {
    const modules = buildModules(DYNAMIC_IMPORT);

    expect(isModuleImportedDynamically(modules, 'marker')).toBe(true);
  });

  it('is not dynamic if the entry point requires the feature', () => {
    const modules = buildModules('require(dependencyMap[0]);');

    expect(isModuleImportedDynamically(modules, 'marker')).toBe(false);
  });

  it('is not dynamic if the bundle lacks it', () => {
    const modules = buildModules(DYNAMIC_IMPORT);

    expect(isModuleImportedDynamically(modules, 'absent')).toBe(false);
  });
});
