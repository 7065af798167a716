import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listMessages, type Message } from '../../../dev/testing/translations';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

const KEY_LITERAL_PATTERN = /['`]((?:[\w.:]|\$\{[^}]+\})+)['`]/g;

function readSourceFiles(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => /\.tsx?$/.test(filePath) && !filePath.includes('__tests__'))
    .map(filePath => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'));
}

/** Returns a pattern for each literal that could be a key. An interpolation matches any text. */
function findKeyPatterns(source: string): RegExp[] {
  return [...source.matchAll(KEY_LITERAL_PATTERN)]
    .map(([, literal = '']) => literal.split(/\$\{[^}]+\}/))
    .filter(staticParts => staticParts.some(part => /\w/.test(part)))
    .map(staticParts => staticParts.map(part => part.replaceAll('.', '\\.')).join('[\\w.]+'))
    .map(pattern => new RegExp(`^${pattern}$`));
}

const sourceFiles = readSourceFiles().map(source => ({
  source,
  keyPatterns: findKeyPatterns(source),
}));

function isUsed({ namespace, key }: Message): boolean {
  return sourceFiles.some(({ source, keyPatterns }) => {
    const isNamespaceInScope = namespace === 'common' || source.includes(`'${namespace}'`);
    return keyPatterns.some(
      pattern => pattern.test(`${namespace}:${key}`) || (isNamespaceInScope && pattern.test(key)),
    );
  });
}

it('refers to every English key from the source', () => {
  expect(listMessages('en').filter(message => !isUsed(message))).toEqual([]);
});
