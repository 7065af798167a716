// Builds the release bundles, compiles them to Hermes bytecode, and checks their content and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findDevSources } from './bundle/findDevSources';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const MAX_TOTAL_BYTES = 8_500_000;
const ICON_FONT_FILE =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const HERMESC_FILE = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function getDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(entry => statSync(path.join(directory, entry)))
    .reduce((byteCount, stats) => byteCount + (stats.isFile() ? stats.size : 0), 0);
}

function assertNoDevSources(sourceMapFile: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  const devSources = findDevSources(sources, PROJECT_ROOT);
  if (devSources.length > 0) {
    throw new Error(`${sourceMapFile} lists modules from dev/:\n${devSources.join('\n')}`);
  }
}

function buildBundle(platform: 'ios' | 'android') {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundle', platform);
  const assetsDirectory = path.join(outputDirectory, 'assets');
  const bundleFile = path.join(outputDirectory, 'index.js');
  const bytecodeFile = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetsDirectory, { recursive: true });

  // The options of React Native's Gradle release build, which leaves minification to Hermes.
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
    `--assets-dest=${assetsDirectory}`,
  ]);
  assertNoDevSources(`${bundleFile}.map`);
  runCommand(HERMESC_FILE, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);

  const bytecodeBytes = statSync(bytecodeFile).size;
  const assetBytes = getDirectoryBytes(assetsDirectory);
  const iconFontBytes = statSync(ICON_FONT_FILE).size;
  const totalBytes = bytecodeBytes + assetBytes + iconFontBytes;
  return { bytecodeBytes, assetBytes, iconFontBytes, totalBytes };
}

const sizes = { ios: buildBundle('ios'), android: buildBundle('android') };
writeFileSync(path.join(PROJECT_ROOT, 'build/bundle-sizes.json'), JSON.stringify(sizes, null, 2));
console.table(sizes);

for (const [platform, { totalBytes }] of Object.entries(sizes)) {
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(`${platform} totalBytes is ${totalBytes}; the limit is ${MAX_TOTAL_BYTES}`);
  }
}
