import {readFileSync} from 'node:fs';
import {basename, relative} from 'node:path';

import {XcodeProject} from '@bacons/xcode';

import {name as appName} from '../../../app.json';
import {version} from '../../../package.json';
import {MDNS_SERVICE_TYPES} from '../../../src/domain/sweep/mdnsServiceTypes';
import {ADAPTER_FILES} from './support/adapterUsage';
import {BRIDGE_FILES, parseSwift, SWIFT_FILES} from './support/iosModules';
import {
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listPaths,
  readPlist,
  readSourceFiles,
  readText,
  readXml,
} from './support/projectFiles';

// The IHDR chunk of the PNG specification.
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist(`${IOS_SOURCE_DIRECTORY}/Info.plist`);
const entitlements = readPlist(`${IOS_SOURCE_DIRECTORY}/Picket.entitlements`);
const permissionHandlers = readText('ios/Podfile')
  .match(/setup_permissions\(\[([^\]]*)\]/)[1]
  .match(/\w+/g);
const permissionHandlerFiles = permissionHandlers.flatMap(handler =>
  readSourceFiles(
    `node_modules/react-native-permissions/ios/${handler}`,
    /\.mm$/,
  ),
);

describe('syntax', () => {
  it.each(SWIFT_FILES)('$path parses', ({text}) => {
    // The parser represents a missing token as an empty node.
    const errorNodes = parseSwift(text).findAll({
      rule: {any: [{kind: 'ERROR'}, {regex: '^$'}]},
    });

    expect(
      errorNodes.map(
        node => `line ${node.range().start.line + 1}: ${node.kind()}`,
      ),
    ).toEqual([]);
  });

  it.each([
    ...listPaths(
      IOS_SOURCE_DIRECTORY,
      /\.(entitlements|plist|storyboard|svg|xcprivacy)$/,
    ),
    ...listPaths('ios/Picket.xcodeproj', /\.xcscheme$/),
  ])('%s is well-formed', path => {
    expect(() => readXml(path)).not.toThrow();
  });

  it('declares each Swift type once', () => {
    const typeNames = SWIFT_FILES.flatMap(file =>
      findCaptures(
        [file],
        /^(?:final )?(?:class|enum|protocol|struct) (\w+)/gm,
      ),
    );

    expect(typeNames).toEqual([...new Set(typeNames)]);
  });
});

describe('the Xcode target', () => {
  const target = XcodeProject.open(
    'ios/Picket.xcodeproj/project.pbxproj',
  ).rootObject.getMainAppTarget('ios');

  it('compiles exactly the Swift and Objective-C files that exist', () => {
    const compiledPaths = target
      .getSourcesBuildPhase()
      .props.files.map(file => relative('.', file.props.fileRef.getRealPath()));

    expect(compiledPaths.sort()).toEqual(
      [...SWIFT_FILES, ...BRIDGE_FILES].map(({path}) => path).sort(),
    );
  });

  it.each(
    target.props.buildConfigurationList.props.buildConfigurations.map(
      ({props}) => props,
    ),
  )(
    'has the identifier, version and entitlements in $name',
    ({buildSettings}) => {
      expect(buildSettings).toMatchObject({
        CODE_SIGN_ENTITLEMENTS: 'Picket/Picket.entitlements',
        MARKETING_VERSION: version,
        PRODUCT_BUNDLE_IDENTIFIER: 'app.picket',
      });
    },
  );

  it('starts the component that index.js registers', () => {
    expect(findCaptures(SWIFT_FILES, /withModuleName: "(\w+)"/g)).toEqual([
      appName,
    ]);
  });

  it('has an icon without an alpha channel', () => {
    const icon = readFileSync(
      `${IOS_SOURCE_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('permissions', () => {
  it.each(findCaptures(ADAPTER_FILES, /PERMISSIONS\.IOS\.(\w+)/g))(
    'the Podfile sets up a handler for %s',
    permission => {
      expect(
        findCaptures(permissionHandlerFiles, /"ios\.permission\.(\w+)"/g),
      ).toContain(permission);
    },
  );

  it.each([
    ...findCaptures(permissionHandlerFiles, /"(NS\w+UsageDescription)"/g),
    'NFCReaderUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('Info.plist has the usage string %s', key => {
    expect(infoPlist[key]).toContain('Picket');
  });

  it('Info.plist explains each request for precise location', () => {
    expect(
      Object.keys(infoPlist.NSLocationTemporaryUsageDescriptionDictionary),
    ).toEqual(findCaptures(ADAPTER_FILES, /PURPOSE_KEY = '(\w+)'/g));
  });

  it('Info.plist lists each Bonjour service type that the sweep browses', () => {
    expect([...infoPlist.NSBonjourServices].sort()).toEqual(
      [...MDNS_SERVICE_TYPES].sort(),
    );
  });

  // zeroconf's permission check briefly advertises a service of the first type.
  it('Info.plist lists the generic Bonjour service type first', () => {
    expect(infoPlist.NSBonjourServices[0]).toBe('_http._tcp');
  });

  it.each([
    'networking.multicast',
    'networking.wifi-info',
    'nfc.readersession.formats',
    'usernotifications.time-sensitive',
  ])('the app has the %s entitlement', name => {
    expect(entitlements[`com.apple.developer.${name}`]).toBeTruthy();
  });
});

describe('Info.plist', () => {
  it('permits background refresh', () => {
    expect(infoPlist).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      UIBackgroundModes: ['fetch'],
    });
  });

  it('names the scene delegate', () => {
    const [className] = findCaptures(
      SWIFT_FILES,
      /class (\w+): UIResponder, UIWindowSceneDelegate/g,
    );
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${className}`},
    ]);
  });

  it('requires no radio or camera', () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  it('lists the icon font', () => {
    const fontPaths = listPaths(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      /\.ttf$/,
    );

    expect(infoPlist.UIAppFonts).toEqual(fontPaths.map(path => basename(path)));
  });
});
