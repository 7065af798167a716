import type { NameGroup } from '../../../domain/nameGroups';
import { normalizeText } from '../../../domain/text';
import { useAppSelector } from '../../../store/hooks';
import { selectPlantGroups } from '../../../store/library/nameSelectors';

/** Returns undefined until the archive is loaded, because a partial history would mislead. */
export function usePlantGroup(plantName: string): NameGroup | undefined {
  const key = normalizeText(plantName);
  return useAppSelector(state =>
    state.library.loadStatus === 'loaded' ? selectPlantGroups(state).get(key) : undefined,
  );
}
