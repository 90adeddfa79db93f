import {ADAPTER_FILES, findNativeUsage} from './support/adapterUsage';
import {ANDROID_MODULES, KOTLIN_FILES} from './support/androidModules';
import {IOS_MODULES, SWIFT_FILES} from './support/iosModules';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  readText,
} from './support/projectFiles';

const BRIDGEABLE_KOTLIN_TYPES = [
  'Boolean',
  'Callback',
  'Double',
  'Float',
  'Int',
  'Promise',
  'ReadableArray',
  'ReadableMap',
  'String',
];

const NATIVE_MODULES = [...ANDROID_MODULES, ...IOS_MODULES];
const USAGES = ADAPTER_FILES.map(findNativeUsage);
const CALLS = USAGES.flatMap(({calls}) => calls);
const EVENTS = USAGES.flatMap(({events}) => events);

/** A file without a platform extension reaches each implementation of the module. */
const findImplementations = ({moduleName, platform}) =>
  NATIVE_MODULES.filter(
    module =>
      module.name === moduleName &&
      (platform === null || module.platform === platform),
  );

const pairWithImplementations = usages =>
  usages.flatMap(usage =>
    findImplementations(usage).map(module => ({...usage, module})),
  );

const listMethods = modules =>
  modules.flatMap(module =>
    module.methods.map(method => ({...method, module})),
  );

describe('adapters', () => {
  it('use only modules that are implemented', () => {
    const unimplementedUsages = [...CALLS, ...EVENTS].filter(
      usage => findImplementations(usage).length === 0,
    );

    expect(unimplementedUsages).toEqual([]);
  });

  it.each(pairWithImplementations(CALLS))(
    'call $methodName of $moduleName with the arity that $module.platform declares',
    ({module, methodName, argumentCount}) => {
      expect(module.methods).toContainEqual(
        expect.objectContaining({name: methodName, argumentCount}),
      );
    },
  );

  it.each(pairWithImplementations(EVENTS))(
    'subscribe to $eventName under the name that $module.platform emits',
    ({module, eventName}) => {
      expect(module.stringLiterals).toContain(eventName);
    },
  );

  // This also fails for a call in a form that findNativeUsage does not recognize.
  it.each(listMethods(NATIVE_MODULES))(
    'use $name of $module.name on $module.platform',
    ({name, module}) => {
      const calledNames = CALLS.filter(call =>
        findImplementations(call).includes(module),
      ).map(call => call.methodName);

      expect(calledNames).toContain(name);
    },
  );

  it('receive events only through subscribeToNativeEvent', () => {
    const emitterFiles = ADAPTER_FILES.filter(({text}) =>
      /(Native|Device)EventEmitter/.test(text),
    );

    expect(emitterFiles.map(({path}) => path)).toEqual([
      'src/native/core/subscribeToNativeEvent.js',
    ]);
  });

  it.each(findCaptures(ADAPTER_FILES, /export const (create\w+Adapters)\b/g))(
    'from %s are part of the platform',
    factoryName => {
      expect(readText('src/native/createNativePlatform.js')).toContain(
        `${factoryName}(`,
      );
    },
  );

  it('register the headless tasks that Kotlin starts', () => {
    expect(findCaptures(ADAPTER_FILES, /TASK_KEY = '(\w+)'/g)).toEqual(
      findCaptures(KOTLIN_FILES, /TASK_KEY = "(\w+)"/g),
    );
  });
});

describe('Kotlin modules', () => {
  it.each(ANDROID_MODULES)(
    'PicketPackage registers $className',
    ({className}) => {
      expect(
        readText(
          `${ANDROID_SOURCE_DIRECTORY}/java/app/picket/PicketPackage.kt`,
        ),
      ).toContain(`${className}.NAME to ::${className}`);
    },
  );

  it.each(listMethods(ANDROID_MODULES))(
    '$name of $module.name takes only types that React Native converts',
    ({parameterTypes}) => {
      expect(BRIDGEABLE_KOTLIN_TYPES).toEqual(
        expect.arrayContaining(parameterTypes),
      );
    },
  );
});

describe('Swift modules', () => {
  it.each(findCaptures(SWIFT_FILES, /@objc\((\w+)\)\s+(?:final )?class/g))(
    'RCT_EXTERN_MODULE registers %s',
    className => {
      expect(IOS_MODULES.map(({name}) => name)).toContain(className);
    },
  );

  it.each(listMethods(IOS_MODULES))(
    '$module.name implements the bridged selector $selector',
    ({module, selector}) => {
      expect(module.swiftSelectors).toContain(selector);
    },
  );
});
