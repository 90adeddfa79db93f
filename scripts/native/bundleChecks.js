import {Lang, parse} from '@ast-grep/napi';

const DEVELOPMENT_SOURCE = /^(dev|scripts|test)\//;
const FUNCTION_KINDS = [
  'arrow_function',
  'function_declaration',
  'function_expression',
];

/** `sourcePaths` are relative to the project root. */
export const findDevelopmentSources = sourcePaths =>
  sourcePaths.filter(sourcePath => DEVELOPMENT_SOURCE.test(sourcePath));

/**
 * Returns the bundled libraries whose native code is not linked on `platform`.
 * `dependencies` is that field of react-native.config.js.
 */
export const findUnlinkedLibraries = (sourcePaths, dependencies, platform) =>
  Object.keys(dependencies).filter(
    name =>
      dependencies[name].platforms[platform] === null &&
      sourcePaths.some(sourcePath =>
        sourcePath.startsWith(`node_modules/${name}/`),
      ),
  );

/** Metro wraps each module as __d(factory, moduleId, dependencyIds), the entry point first. */
export const parseModules = bundleCode =>
  parse(Lang.JavaScript, bundleCode)
    .root()
    .findAll('__d($FACTORY, $ID, $DEPENDENCY_IDS)')
    .map(definition => ({
      factory: definition.getMatch('FACTORY'),
      id: Number(definition.getMatch('ID').text()),
      dependencyIds: JSON.parse(definition.getMatch('DEPENDENCY_IDS').text()),
    }));

const countEnclosingFunctions = node =>
  node.ancestors().filter(ancestor => FUNCTION_KINDS.includes(ancestor.kind()))
    .length;

const findRequireSites = ({factory, dependencyIds}, moduleId) => {
  const dependencyMap = factory
    .field('parameters')
    .children()
    .findLast(child => child.isNamed());
  return factory.findAll(
    `${dependencyMap.text()}[${dependencyIds.indexOf(moduleId)}]`,
  );
};

const findModuleId = (modules, marker) =>
  modules.find(({factory}) => factory.text().includes(marker))?.id;

/**
 * Tells whether the module whose code contains `marker` is in the bundle and is
 * required only inside functions, so that loading its importers does not load it.
 */
export const isModuleRequiredLazily = (modules, marker) => {
  const moduleId = findModuleId(modules, marker);
  const requireSites = modules
    .filter(({dependencyIds}) => dependencyIds.includes(moduleId))
    .flatMap(importer => findRequireSites(importer, moduleId));
  // The importer's factory is always one of the enclosing functions.
  return (
    requireSites.length > 0 &&
    requireSites.every(site => countEnclosingFunctions(site) > 1)
  );
};

// Metro compiles import() to asyncRequire(dependencyMap[index], dependencyMap.paths).
const isDynamicImportSite = site =>
  site.nextAll().some(sibling => sibling.text().endsWith('.paths'));

const findStaticImporters = (modules, moduleId) =>
  modules.filter(
    importer =>
      importer.dependencyIds.includes(moduleId) &&
      !findRequireSites(importer, moduleId).every(isDynamicImportSite),
  );

/**
 * Tells whether the entry point reaches the module whose code contains `marker` only
 * through import(). It must be in the bundle, since a release build loads no other.
 */
export const isModuleImportedDynamically = (modules, marker) => {
  const moduleId = findModuleId(modules, marker);
  // The loop also visits the ids that it adds.
  const dependentIds = new Set([moduleId]);
  for (const dependentId of dependentIds) {
    for (const importer of findStaticImporters(modules, dependentId)) {
      dependentIds.add(importer.id);
    }
  }
  return moduleId !== undefined && !dependentIds.has(modules[0].id);
};
