import { XMLParser, XMLValidator } from 'fast-xml-parser';
import path from 'node:path';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { findCaptures, listFiles, readText } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const xmlFiles = listFiles(MAIN_DIRECTORY, /\.xml$/);

function parseXml(relativePath: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(`${MAIN_DIRECTORY}/${relativePath}`));
}

const { manifest } = parseXml('AndroidManifest.xml');

function getPermissionNames(mergeRule: 'remove' | undefined): string[] {
  const permissions: Record<string, string>[] = manifest['uses-permission'];
  return permissions
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission => permission['android:name'] ?? '');
}

it.each(xmlFiles)('has well-formed XML in %s', file => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});

it('defines every resource that its XML refers to', () => {
  const fileResources = listFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).map(file => {
    const [resourceType] = path.basename(path.dirname(file)).split('-');
    return `${resourceType}/${path.parse(file).name}`;
  });
  const xml = xmlFiles.map(readText).join('');
  const valueResources = findCaptures(xml, /<((?:color|string|style) name="\w+)"/g).map(element =>
    element.replace(' name="', '/'),
  );
  // AppCompat defines the resources whose names start with abc_.
  const references = findCaptures(xml, /[">]@(\w+\/(?!abc_)\w+)/g);
  expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
});

it('keeps each Kotlin file in the directory of its package', () => {
  const misplacedFiles = listFiles(MAIN_DIRECTORY, /\.kt$/).filter(file => {
    const [packageName = ''] = findCaptures(readText(file), /^package (.+)/g);
    return path.dirname(file) !== path.join(MAIN_DIRECTORY, 'java', ...packageName.split('.'));
  });
  expect(misplacedFiles).toEqual([]);
});

it('compiles every C++ file', () => {
  const jniDirectory = `${MAIN_DIRECTORY}/jni`;
  const compiledFiles = findCaptures(
    readText(`${jniDirectory}/CMakeLists.txt`),
    /PRIVATE (\S+\.cpp)/g,
  );
  expect(compiledFiles.map(file => `${jniDirectory}/${file}`)).toEqual(
    listFiles(jniDirectory, /\.cpp$/),
  );
});

it('has the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
});

it('requests only the permissions that the app uses', () => {
  expect(getPermissionNames(undefined)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

it.each([
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'FOREGROUND_SERVICE',
  'WRITE_EXTERNAL_STORAGE',
])('removes the merged permission %s', name => {
  expect(getPermissionNames('remove')).toContain(`android.permission.${name}`);
});

it('leaves cleartext traffic to the build type', () => {
  expect(manifest.application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
});

it('declares the languages of the app', () => {
  expect(parseXml('res/xml/locale_config.xml')['locale-config'].locale).toEqual(
    [...LANGUAGES].sort().map(language => ({ 'android:name': language })),
  );
});

describe('backup rules', () => {
  const rules = parseXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  const records = { domain: 'database', path: 'RKStorage' };

  it('copy only the records to the cloud', () => {
    expect(rules['cloud-backup'].include).toEqual(records);
  });

  it('copy the records and photos in a device transfer', () => {
    expect(rules['device-transfer'].include).toEqual([
      records,
      { domain: 'file', path: 'photos/' },
    ]);
  });
});
