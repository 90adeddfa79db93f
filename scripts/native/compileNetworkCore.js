// Compiles android/network-core with kotlinc alone: one jar for each source set and
// package directory, cached under the hash of its sources, options and dependencies.
import {execFileSync} from 'node:child_process';
import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve('android/network-core/src');
const OUTPUT_DIRECTORY = path.resolve('build/network-core');
const SHARED_PACKAGE = 'shared';

// The Kotlin version of the Gradle build.
const LANGUAGE_OPTIONS = [
  '-language-version',
  '2.1',
  '-api-version',
  '2.1',
  '-Xsuppress-version-warnings',
];
// The Java 8 API is the closest match to Android 7 that a JDK can check.
const PHONE_OPTIONS = ['-Xjdk-release=1.8'];

const findSystemJars = names =>
  names.map(name => `/usr/share/java/${name}.jar`);

const LIBRARIES_BY_SOURCE_SET = {
  test: findSystemJars([
    'apiguardian-api',
    'junit-jupiter-api',
    'junit-jupiter-engine',
    'junit-jupiter-params',
    'junit-platform-commons',
    'junit-platform-console',
    'junit-platform-engine',
    'junit-platform-launcher',
    'junit-platform-reporting',
    'opentest4j',
    'opentest4j-reporting-events',
    'opentest4j-reporting-schema',
    'picocli',
    'univocity-parsers',
  ]),
  lan: findSystemJars(['gson']),
};

const getPackageRoot = sourceSet =>
  path.join(SOURCE_DIRECTORY, sourceSet, 'kotlin/app/picket/core');

export const listPackages = sourceSet =>
  fs.readdirSync(getPackageRoot(sourceSet));

const listSourceFiles = directory =>
  fs
    .readdirSync(directory, {recursive: true})
    .filter(name => name.endsWith('.kt'))
    .sort()
    .map(name => path.join(directory, name));

/** Returns `classPath` with the package's jar in front, if the package has sources. */
const addCompiledJar = ({sourceSet, packageName, classPath, options}) => {
  const directory = path.join(getPackageRoot(sourceSet), packageName);
  if (!fs.existsSync(directory)) {
    return classPath;
  }
  const moduleName = `${packageName}-${sourceSet}`;
  const sourceFiles = listSourceFiles(directory);
  const compilerArguments = [
    ...LANGUAGE_OPTIONS,
    ...options,
    ...['-module-name', moduleName],
    ...(classPath.length > 0 ? ['-cp', classPath.join(path.delimiter)] : []),
    ...sourceFiles,
  ];
  const hash = createHash('sha256').update(compilerArguments.join('\0'));
  sourceFiles.forEach(file => hash.update(fs.readFileSync(file)));
  const baseName = `${moduleName}-${hash.digest('hex').slice(0, 16)}`;
  const jarPath = path.join(OUTPUT_DIRECTORY, `${baseName}.jar`);

  if (!fs.existsSync(jarPath)) {
    process.stderr.write(`Compiling ${moduleName}\n`);
    // An interrupted or concurrent run must not see a partial jar.
    const temporaryPath = path.join(OUTPUT_DIRECTORY, `${randomUUID()}.jar`);
    fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    execFileSync('kotlinc', [...compilerArguments, '-d', temporaryPath], {
      stdio: 'inherit',
    });
    fs.renameSync(temporaryPath, jarPath);
  }
  return [jarPath, ...classPath];
};

const compileWithDependencies = (sourceSet, packageName) => {
  const isShared = packageName === SHARED_PACKAGE;
  const sharedJars = isShared
    ? []
    : compileWithDependencies(sourceSet, SHARED_PACKAGE);
  if (sourceSet === 'main') {
    const options = [
      ...PHONE_OPTIONS,
      ...(isShared ? ['-include-runtime'] : []),
    ];
    return addCompiledJar({
      sourceSet,
      packageName,
      classPath: sharedJars,
      options,
    });
  }
  const mainJars = compileWithDependencies('main', packageName);
  const libraryJars = LIBRARIES_BY_SOURCE_SET[sourceSet];
  return addCompiledJar({
    sourceSet,
    packageName,
    classPath: [...new Set([...mainJars, ...sharedJars, ...libraryJars])],
    options: ['-jvm-target', '17', `-Xfriend-paths=${mainJars.join(',')}`],
  });
};

/**
 * Compiles `packageName` in `sourceSet` ("main", "test" or "lan") and returns the
 * class path that runs it. A package sees only itself and the shared package.
 */
export const compilePackage = (sourceSet, packageName) =>
  compileWithDependencies(sourceSet, packageName).join(path.delimiter);
