import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { listFiles, PROJECT_ROOT } from './projectFiles';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<'ios' | 'android', object | null> }>;
}

const dependencyVersions: Record<string, string> = packageJson.dependencies;

function hasPodspec(packageName: string): boolean {
  const fileNames = readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

describe('autolinking', () => {
  let config: AutolinkingConfig;

  beforeAll(() => {
    const output = execFileSync('npx', ['react-native', 'config'], { cwd: PROJECT_ROOT });
    config = JSON.parse(output.toString()) as AutolinkingConfig;
  });

  it.each(['ios', 'android'] as const)('links exactly the native dependencies on %s', platform => {
    const expectedNames = Object.keys(dependencyVersions).filter(
      name => name !== 'react-native' && hasPodspec(name),
    );
    const linkedNames = Object.entries(config.dependencies)
      .filter(([, dependency]) => dependency.platforms[platform])
      .map(([name]) => name);
    expect(linkedNames.sort()).toEqual(expectedNames.sort());
  });
});

it.each(['@bam.tech/react-native-image-resizer', 'react-native-share'])(
  'has a patch for the installed version of %s',
  packageName => {
    const fileName = `${packageName.replace('/', '+')}+${dependencyVersions[packageName]}.patch`;
    expect(listFiles('patches', /\.patch$/)).toContain(`patches/${fileName}`);
  },
);
