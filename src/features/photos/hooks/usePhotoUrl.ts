import { useEffect, useState } from 'react';
import type { PhotoSize } from '../../../services/MediaStore';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { fetchPhotoUrl, getActiveMirror } from '../../../store/photos/photoFileThunks';

/** A record arrives from another device sooner than its file, so a missing file is polled. */
const DOWNLOAD_RETRY_DELAY_MS = 5_000;

/** Returns undefined while the file is being located or downloaded, and null when it is missing. */
export function usePhotoUrl(photoId: string, size: PhotoSize): string | null | undefined {
  const dispatch = useAppDispatch();
  const fileRevision = useAppSelector(state => state.photos.fileRevision);
  const isSyncActive = useAppSelector(state => state.syncStatus.isActive);
  // `key` keeps a recycled list cell from showing its previous photo.
  const [result, setResult] = useState<{ key: string; url: string | null }>();
  const key = `${photoId}/${size}`;
  const url = result?.key === key ? result.url : undefined;
  const isFound = typeof url === 'string';

  useEffect(() => {
    if (isFound) {
      return;
    }
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadUrl(): Promise<void> {
      const loadedUrl = await dispatch(fetchPhotoUrl(photoId, size)).catch(() => null);
      if (isCancelled) {
        return;
      }
      setResult({ key, url: loadedUrl });
      if (loadedUrl === null && dispatch(getActiveMirror())) {
        retryTimer = setTimeout(() => void loadUrl(), DOWNLOAD_RETRY_DELAY_MS);
      }
    }

    void loadUrl();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [dispatch, photoId, size, key, isFound, fileRevision, isSyncActive]);

  return url;
}
