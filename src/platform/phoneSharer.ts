import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, Sharer, ShareResult } from '../services/Sharer';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** Returns a URI in the cache directory, the only one that the library's FileProvider exposes. */
async function getShareableUri({ uri, fileName }: SharedFile): Promise<string> {
  if (uri.startsWith(`file://${CachesDirectoryPath}/`)) {
    return uri;
  }
  // The previous copy is removed only now: an Android app may read it after the sheet has closed.
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
  await mkdir(SHARE_DIRECTORY);
  const baseName = fileName.replaceAll('/', '-');
  await copyFile(uri, `${SHARE_DIRECTORY}/${baseName}`);
  return `file://${SHARE_DIRECTORY}/${encodeURIComponent(baseName)}`;
}

export const phoneSharer: Sharer = {
  shareFile: async file =>
    openShareSheet({ url: await getShareableUri(file), type: file.mimeType }),
  shareText: text => openShareSheet({ message: text }),
};
