import { useTranslation } from 'react-i18next';
import { getCuttingName, getCuttingQualifier, joinLabels } from '../../../i18n/labels';
import { AppText } from '../../../shared/ui/AppText';
import { Banner } from '../../../shared/ui/Banner';
import type { CreatedBackup } from '../../../store/backup/createBackup';
import { useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';

const MAX_LISTED_CUTTING_COUNT = 5;

function MissingPhotoLine({ cuttingId, photoCount }: { cuttingId: string; photoCount: number }) {
  const { t } = useTranslation(['common', 'backup']);
  const cutting = useAppSelector(state => selectAggregate(state, cuttingId)?.cutting);
  if (!cutting) {
    return null;
  }
  const name = joinLabels(getCuttingName(t, cutting), getCuttingQualifier(cutting));
  return (
    <AppText color="textSecondary">
      {t('backup:create.missingLine', { name, count: photoCount })}
    </AppText>
  );
}

export function MissingPhotoReport({ missingPhotos }: Pick<CreatedBackup, 'missingPhotos'>) {
  const { t } = useTranslation('backup');
  const photoCountByCuttingId = new Map<string, number>();
  for (const { cuttingId } of missingPhotos) {
    photoCountByCuttingId.set(cuttingId, (photoCountByCuttingId.get(cuttingId) ?? 0) + 1);
  }
  const unlistedCount = photoCountByCuttingId.size - MAX_LISTED_CUTTING_COUNT;
  return (
    <>
      <Banner
        tone="warning"
        title={t('create.missingTitle', { count: missingPhotos.length })}
        message={t('create.missingMessage', { count: missingPhotos.length })}
      />
      {[...photoCountByCuttingId]
        .slice(0, MAX_LISTED_CUTTING_COUNT)
        .map(([cuttingId, photoCount]) => (
          <MissingPhotoLine key={cuttingId} cuttingId={cuttingId} photoCount={photoCount} />
        ))}
      {unlistedCount > 0 && (
        <AppText color="textSecondary">{t('create.missingMore', { count: unlistedCount })}</AppText>
      )}
    </>
  );
}
