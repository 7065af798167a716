import path from 'node:path';

/** Returns the entries of a source map's `sources` that lie in the project's dev/ directory. */
export function findDevSources(sources: string[], projectRoot: string): string[] {
  const devDirectory = path.join(projectRoot, 'dev', path.sep);
  return sources.filter(source => path.resolve(projectRoot, source).startsWith(devDirectory));
}
