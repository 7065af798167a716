import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RESTORE_CHANGE_KINDS,
  sumRecordCounts,
  type RecordCounts,
  type RestoreChangeKind,
} from '../../../domain/backupMerge';
import { COLLECTION_NAMES } from '../../../domain/records';
import { joinLabels } from '../../../i18n/labels';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { Divider } from '../../../shared/ui/Divider';
import type { IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import type { RestoreSummary } from '../../../store/backup/restoreThunks';

const CHANGE_ICONS: Record<RestoreChangeKind, IconName> = {
  added: 'plus-circle-outline',
  updated: 'update',
  undeleted: 'delete-restore',
};

function getChangeKinds({ changes }: RestoreSummary): RestoreChangeKind[] {
  return RESTORE_CHANGE_KINDS.filter(kind => sumRecordCounts(changes[kind]) > 0);
}

export function hasChanges(summary: RestoreSummary): boolean {
  return summary.photoFileCount > 0 || getChangeKinds(summary).length > 0;
}

/** One row for each kind of change, and a warning about photos that stay missing. */
export function RestoreChanges({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation('backup');
  const { changes, photoFileCount, unavailablePhotoCount } = summary;

  function describeCounts(counts: RecordCounts): string {
    return joinLabels(
      ...COLLECTION_NAMES.map(
        name => counts[name] > 0 && t(`count.${name}`, { count: counts[name] }),
      ),
    );
  }

  const rows = getChangeKinds(summary).map(kind => ({
    icon: CHANGE_ICONS[kind],
    title: t(`change.${kind}`) as string,
    subtitle: describeCounts(changes[kind]),
  }));
  if (photoFileCount > 0) {
    rows.push({
      icon: 'image-plus-outline',
      title: t('change.photoFiles'),
      subtitle: t('count.photos', { count: photoFileCount }),
    });
  }

  return (
    <>
      {rows.length > 0 && (
        <Card isPadded={false}>
          {rows.map((row, index) => (
            <Fragment key={row.title}>
              {index > 0 && <Divider />}
              <ListRow iconColor="primary" {...row} />
            </Fragment>
          ))}
        </Card>
      )}
      {unavailablePhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('restore.unavailablePhotos', { count: unavailablePhotoCount })}
        />
      )}
    </>
  );
}
