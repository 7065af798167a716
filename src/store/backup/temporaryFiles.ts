import type { FileSystem, TemporaryDirectoryName } from '../../services/FileSystem';
import type { AppThunk } from '../types';

/**
 * Returns the URI for a new export file named `fileName`, and deletes the previous export. A file
 * outlives its share sheet because an Android app may read it after the sheet has closed.
 */
export function createExportUri(fileName: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services }) =>
    `${await services.fileSystem.resetTemporaryDirectory('export')}/${fileName}`;
}

export function clearTemporaryFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) => services.fileSystem.clearTemporaryFiles();
}

/** Never rejects: a directory that remains is replaced by the next job that uses it. */
export async function discardDirectories(
  fileSystem: FileSystem,
  names: readonly TemporaryDirectoryName[],
): Promise<void> {
  await Promise.allSettled(names.map(name => fileSystem.deleteTemporaryDirectory(name)));
}
