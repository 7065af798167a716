import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of `name` in the first PATH directory that holds it. */
export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(candidatePath => existsSync(candidatePath));
}
