import { XcodeProject, type PBXFileReference, type PBXNativeTarget } from '@bacons/xcode';
import { XMLValidator } from 'fast-xml-parser';
import path from 'node:path';
import { parse as parsePropertyList } from 'plist';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { findCaptures, listFiles, PROJECT_ROOT, readText } from './projectFiles';

const project = XcodeProject.open(
  path.join(PROJECT_ROOT, 'ios/Snipling.xcodeproj/project.pbxproj'),
);
const target = project.rootObject.props.targets[0] as PBXNativeTarget;
const infoPlist = readPropertyList('Info.plist');

function readPropertyList(fileName: string) {
  return parsePropertyList(readText(`ios/Snipling/${fileName}`)) as Record<string, unknown>;
}

it.each(listFiles('ios/Snipling', /\.(plist|entitlements|xcprivacy|storyboard)$/))(
  'has well-formed XML in %s',
  file => {
    expect(XMLValidator.validate(readText(file))).toBe(true);
  },
);

it('compiles every source file', () => {
  const compiledFiles = target
    .getSourcesBuildPhase()
    .props.files.map(file => file.props.fileRef as PBXFileReference)
    .map(reference => path.relative(PROJECT_ROOT, reference.getRealPath()));
  expect(compiledFiles.sort()).toEqual(listFiles('ios/Snipling', /\.(swift|mm?)$/));
});

it('bundles the assets, translations, launch screen and privacy manifest', () => {
  const { files } = target.getResourcesBuildPhase().props;
  expect(files.map(file => file.props.fileRef?.getDisplayName()).sort()).toEqual([
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ]);
});

describe.each(['Debug', 'Release'])('the %s configuration', name => {
  const buildSettings = target.props.buildConfigurationList.props.buildConfigurations.find(
    configuration => configuration.props.name === name,
  )?.props.buildSettings;

  it('has the bundle id, the entitlements and the version of package.json', () => {
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'com.snipling',
      CODE_SIGN_ENTITLEMENTS: 'Snipling/Snipling.entitlements',
      MARKETING_VERSION: version,
    });
  });

  it('has the deployment target of the Podfile', () => {
    expect(readText('ios/Podfile')).toContain(
      `deployment_target = '${buildSettings?.IPHONEOS_DEPLOYMENT_TARGET}'`,
    );
  });

  it(`${name === 'Debug' ? 'bundles' : 'does not bundle'} the dev entry`, () => {
    expect(JSON.stringify(buildSettings).includes('dev/phone/index')).toBe(name === 'Debug');
  });
});

it('is entitled to the iCloud container that the Swift code uses', () => {
  const source = readText('ios/Snipling/Modules/CloudKitIdentity.swift');
  const identifiers = findCaptures(source, /cloudContainerIdentifier = "(.+)"/g);
  expect(readPropertyList('Snipling.entitlements')).toEqual({
    'com.apple.developer.icloud-container-identifiers': identifiers,
    'com.apple.developer.ubiquity-container-identifiers': identifiers,
    'com.apple.developer.icloud-services': ['CloudDocuments', 'CloudKit'],
  });
});

it('includes AsyncStorage in device backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it('registers the icon font', () => {
  const fontFiles = listFiles(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    /\.ttf$/,
  );
  expect(infoPlist.UIAppFonts).toEqual(fontFiles.map(file => path.basename(file)));
});

it('declares the languages of the app', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual([...LANGUAGES].sort());
});

it.each(LANGUAGES)('translates every usage description into %s', language => {
  const strings = readText(`ios/Snipling/${language}.lproj/InfoPlist.strings`);
  expect(findCaptures(strings, /^"(\w+)" = ".+";$/gm).sort()).toEqual(
    Object.keys(infoPlist)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  );
});

it('declares no tracking in the privacy manifest', () => {
  expect(readPropertyList('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
  'declares the %s API category in the privacy manifest',
  category => {
    expect(readPropertyList('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      }),
    );
  },
);

it('has every asset that the launch screen names', () => {
  const storyboard = readText('ios/Snipling/LaunchScreen.storyboard');
  const assetNames = listFiles('ios/Snipling/Images.xcassets', /set\/Contents\.json$/).map(
    file => path.parse(path.dirname(file)).name,
  );
  expect(assetNames).toEqual(
    expect.arrayContaining(findCaptures(storyboard, /<(?:image|namedColor) name="(\w+)"/g)),
  );
});
