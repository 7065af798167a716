import { useState } from 'react';
import type { TimelineEntry } from '../../../domain/photoTimeline';

/**
 * Selects the first photo unless `initialPhotoId` names another. The selection follows its photo
 * when the order changes, and passes to the neighbor when that photo is deleted.
 */
export function useSelectedEntry(entries: readonly TimelineEntry[], initialPhotoId?: string) {
  const [photoId, selectPhoto] = useState(initialPhotoId);
  const [lastFoundIndex, setLastFoundIndex] = useState(0);

  const foundIndex = entries.findIndex(entry => entry.photo.id === photoId);
  if (foundIndex >= 0 && foundIndex !== lastFoundIndex) {
    setLastFoundIndex(foundIndex);
  }
  const selectedIndex = foundIndex >= 0 ? foundIndex : Math.min(lastFoundIndex, entries.length - 1);

  function selectIndex(index: number): void {
    selectPhoto(entries[index]?.photo.id);
  }

  return { selectedIndex, selectedEntry: entries[selectedIndex], selectIndex, selectPhoto };
}
