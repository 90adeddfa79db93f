import {ADAPTER_FILES} from './support/adapterUsage';
import {KOTLIN_FILES, KOTLIN_SUBCLASSES} from './support/androidModules';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  findElements,
  readText,
  readXml,
} from './support/projectFiles';

const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

const PERMISSIONS_BY_API = {
  ACTION_BOOT_COMPLETED: 'RECEIVE_BOOT_COMPLETED',
  ConnectivityManager: 'ACCESS_NETWORK_STATE',
  createMulticastLock: 'CHANGE_WIFI_MULTICAST_STATE',
  newWakeLock: 'WAKE_LOCK',
  NfcManager: 'NFC',
  requestNotifications: 'POST_NOTIFICATIONS',
  reScanAndLoadWifiList: 'CHANGE_WIFI_STATE',
  startForeground: 'FOREGROUND_SERVICE',
  WifiManager: 'ACCESS_WIFI_STATE',
};

const manifest = readXml(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`);
const [application] = findElements(manifest, 'application');

const getName = element => element.attributes['android:name'];

const findAttributes = (tagName, name) =>
  findElements(manifest, tagName).find(element => getName(element) === name)
    ?.attributes;

const declaredPermissions = findElements(manifest, 'uses-permission')
  .filter(({attributes}) => attributes['tools:node'] !== 'remove')
  .map(element => getName(element).replace('android.permission.', ''));

const findUsedPermissions = () => {
  const files = [...KOTLIN_FILES, ...ADAPTER_FILES];
  const apiPermissions = Object.entries(PERMISSIONS_BY_API)
    .filter(([api]) => files.some(({text}) => text.includes(api)))
    .map(([, permission]) => permission);
  const namedPermissions = findCaptures(
    files,
    /(?:Manifest\.permission|PERMISSIONS\.ANDROID)\.(\w+)/g,
  );
  const destructuredPermissions = findCaptures(
    files,
    /\{([^{}]*)\} = PERMISSIONS\.ANDROID/g,
  ).flatMap(names => names.match(/\w+/g));
  return [
    ...new Set([
      ...apiPermissions,
      ...namedPermissions,
      ...destructuredPermissions,
    ]),
  ];
};

const foregroundServiceTypes = findElements(manifest, 'service').flatMap(
  service =>
    (service.attributes['android:foregroundServiceType']?.split('|') ?? []).map(
      type => ({
        service,
        serviceName: getName(service),
        type: type.replace(/[A-Z]/g, '_$&').toUpperCase(),
      }),
    ),
);

describe('permissions', () => {
  it.each(findUsedPermissions())(
    'declares %s, which the code needs',
    permission => {
      expect(declaredPermissions).toContain(permission);
    },
  );

  it('declares ACCESS_LOCAL_NETWORK exactly when targetSdk enforces it', () => {
    const targetSdk = Number(
      readText('android/build.gradle').match(/targetSdkVersion = (\d+)/)[1],
    );

    expect(declaredPermissions.includes('ACCESS_LOCAL_NETWORK')).toBe(
      targetSdk >= LOCAL_NETWORK_PERMISSION_API_LEVEL,
    );
  });

  it.each([
    'ACCESS_NOTIFICATION_POLICY',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s, which a library merges in', permission => {
    expect(
      findAttributes('uses-permission', `android.permission.${permission}`),
    ).toMatchObject({'tools:node': 'remove'});
  });

  it('removes neverForLocation from BLUETOOTH_SCAN', () => {
    expect(
      findAttributes('uses-permission', 'android.permission.BLUETOOTH_SCAN'),
    ).toMatchObject({
      'tools:remove': 'android:usesPermissionFlags',
    });
  });
});

describe('components', () => {
  it.each([
    ['activity', /Activity$/],
    ['receiver', /Receiver$/],
    ['service', /Service$/],
  ])(
    'declares exactly the %s classes that exist',
    (tagName, superclassPattern) => {
      const classNames = KOTLIN_SUBCLASSES.filter(({superclassName}) =>
        superclassPattern.test(superclassName),
      ).map(({qualifiedName}) => qualifiedName.replace('app.picket', ''));

      expect(findElements(application, tagName).map(getName).sort()).toEqual(
        classNames.sort(),
      );
    },
  );

  it('exports only the launcher activity', () => {
    const exportedComponents = application.children.filter(
      child => child.attributes?.['android:exported'] === 'true',
    );

    expect(exportedComponents.map(getName)).toEqual(['.MainActivity']);
  });

  it.each(
    findCaptures(
      KOTLIN_FILES,
      /FOREGROUND_SERVICE_TYPE_(?!NONE|MANIFEST)(\w+)/g,
    ),
  )('declares the foreground service type %s', usedType => {
    expect(foregroundServiceTypes.map(({type}) => type)).toContain(usedType);
  });

  it.each(foregroundServiceTypes)(
    'declares the permission for type $type of $serviceName',
    ({type}) => {
      expect(declaredPermissions).toContain(`FOREGROUND_SERVICE_${type}`);
    },
  );

  it.each(foregroundServiceTypes.filter(({type}) => type === 'SPECIAL_USE'))(
    'states the special use of $serviceName',
    ({service}) => {
      expect(findElements(service, 'property').map(getName)).toContain(
        'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
      );
    },
  );
});

describe('package visibility', () => {
  const [queries] = findElements(manifest, 'queries');

  it.each(
    findCaptures(ADAPTER_FILES, /'(android\.(?:settings|app\.action)\.\w+)'/g),
  )('queries the handler of %s', action => {
    expect(findElements(queries, 'action').map(getName)).toContain(action);
  });
});

describe('hardware', () => {
  it.each([
    'bluetooth',
    'bluetooth_le',
    'camera',
    'camera.autofocus',
    'location',
    'location.gps',
    'location.network',
    'nfc',
    'screen.portrait',
    'wifi',
  ])('makes %s optional', feature => {
    expect(
      findAttributes('uses-feature', `android.hardware.${feature}`),
    ).toMatchObject({'android:required': 'false'});
  });
});

describe('backup', () => {
  it('is switched off', () => {
    expect(application.attributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all app data from %s',
    mode => {
      const rules = readXml(
        `${ANDROID_SOURCE_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      );
      const exclusions = findElements(findElements(rules, mode)[0], 'exclude');

      expect(exclusions.map(({attributes}) => attributes.domain)).toEqual(
        expect.arrayContaining([
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
        ]),
      );
    },
  );
});
