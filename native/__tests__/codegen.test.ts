import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findCaptures, listFiles, PROJECT_ROOT, readText } from './projectFiles';

const specNames = listFiles('src/platform/specs', /\.ts$/).map(file => path.basename(file, '.ts'));
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'snipling-codegen-'));

function runCodegen(platform: 'ios' | 'android'): void {
  execFileSync(
    'npx',
    ['react-native', 'codegen', '--platform', platform, '--outputPath', outputDirectory],
    {
      cwd: PROJECT_ROOT,
    },
  );
}

function readGeneratedFile(fileName: string): string {
  return listFiles(outputDirectory, new RegExp(`/${fileName}$`))
    .map(readText)
    .join('');
}

function findSource(directory: string, pattern: RegExp, declaration: string): string {
  const source = listFiles(directory, pattern)
    .map(readText)
    .find(text => text.includes(declaration));
  if (source === undefined) {
    throw new Error(`No file in ${directory} contains "${declaration}"`);
  }
  return source;
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  const MODULE_DIRECTORY = 'ios/Snipling/Modules';
  const iosSpecNames = specNames.filter(name => !name.endsWith('Android'));

  function findImplementation(specName: string): string {
    return findSource(MODULE_DIRECTORY, /\.mm$/, `: ${specName}SpecBase <${specName}Spec`);
  }

  function parseSignatures(source: string): string[] {
    return findCaptures(source, /^(- \([^;{]+)/gm).map(text => text.replace(/\s+/g, ' ').trim());
  }

  function parseSwiftSelectors(source: string): string[] {
    return findCaptures(source, /@objc public (?:static )?func (\w+\([^)]*)/g).map(declaration =>
      [/^\w+/.exec(declaration), ...findCaptures(declaration, /,\s+(\w+):/g)].join(':'),
    );
  }

  beforeAll(() => runCodegen('ios'));

  it.each(iosSpecNames)('implements every generated method of %s', specName => {
    const protocolPattern = new RegExp(`@protocol ${specName}Spec (.*?)@end`, 'gs');
    const protocol = findCaptures(readGeneratedFile('SniplingSpec.h'), protocolPattern).join('');
    const expectedSignatures = parseSignatures(protocol);
    expect(expectedSignatures).not.toEqual([]);
    expect(parseSignatures(findImplementation(specName))).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  it.each(iosSpecNames)('registers the class of %s under its JavaScript name', specName => {
    const [moduleName] = findCaptures(
      readText(`src/platform/specs/${specName}.ts`),
      /<Spec>\('(\w+)'/g,
    );
    const [className] = findCaptures(findImplementation(specName), /@implementation (\w+)/g);
    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      `@"${moduleName}": @"${className}"`,
    );
  });

  it('forwards promises only to selectors that the Swift classes export', () => {
    const exportedSelectors = listFiles(MODULE_DIRECTORY, /\.swift$/)
      .map(readText)
      .flatMap(parseSwiftSelectors);
    const calledSelectors = listFiles(MODULE_DIRECTORY, /\.mm$/)
      .flatMap(file => findCaptures(readText(file), /\[\w+ (.+ reject:reject)\];/g))
      .map(call => findCaptures(call, /(\w+):/g).join(':'));
    expect(calledSelectors).not.toEqual([]);
    expect(exportedSelectors).toEqual(expect.arrayContaining(calledSelectors));
  });
});

describe('Android', () => {
  const MODULE_DIRECTORY = 'android/app/src/main/java/com/snipling/modules';
  const androidSpecNames = specNames.filter(name => !name.endsWith('IOS'));

  function findImplementation(specName: string): string {
    return findSource(MODULE_DIRECTORY, /\.kt$/, `: ${specName}Spec(context)`);
  }

  /** Both parsers return signatures such as `getprice(string,promise)`: Java's primitives are lower case. */
  function parseJavaSignatures(source: string): string[] {
    return findCaptures(source, /public abstract \S+ (\w+\([^)]*\))/g).map(signature =>
      signature.replace(/ \w+(?=[,)])| /g, '').toLowerCase(),
    );
  }

  function parseKotlinSignatures(source: string): string[] {
    return findCaptures(source, /override fun (\w+\([^)]*\))/g).map(signature =>
      signature.replace(/\w+:|,\s*(?=\))|\s/g, '').toLowerCase(),
    );
  }

  beforeAll(() => runCodegen('android'));

  it.each(androidSpecNames)('implements every generated method of %s', specName => {
    const expectedSignatures = parseJavaSignatures(readGeneratedFile(`${specName}Spec.java`));
    expect(expectedSignatures).not.toEqual([]);
    expect(parseKotlinSignatures(findImplementation(specName))).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  it.each(androidSpecNames)('registers the class of %s in the package', specName => {
    const [className] = findCaptures(findImplementation(specName), /^class (\w+)/gm);
    expect(readText(`${MODULE_DIRECTORY}/SniplingPackage.kt`)).toContain(
      `${specName}Spec.NAME to ::${className}`,
    );
  });

  it('defines the external function of ClockModule in C++', () => {
    const [functionName] = findCaptures(findImplementation('NativeClock'), /external fun (\w+)/g);
    expect(readText('android/app/src/main/jni/clock/TimeZoneCache.cpp')).toContain(
      `Java_com_snipling_modules_ClockModule_${functionName}(`,
    );
  });
});
