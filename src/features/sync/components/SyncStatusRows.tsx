import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate, toTimeOfDay } from '../../../domain/calendar';
import { useFormatters } from '../../../shared/format/useFormatters';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Divider } from '../../../shared/ui/Divider';
import { ListRow } from '../../../shared/ui/ListRow';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncMeta } from '../../../store/syncStatus/syncSelectors';
import { selectPendingCount } from '../../../sync/pendingRecords';
import { syncNow } from '../../../sync/syncThunks';

function TransferProgress() {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { localeTag } = useFormatters();
  const progress = useAppSelector(state => state.syncStatus.progress);
  if (!progress) {
    return null;
  }
  const label = t(`progress.${progress.direction}`, {
    completed: progress.completedCount.toLocaleString(localeTag),
    total: progress.totalCount.toLocaleString(localeTag),
  });
  return (
    <View style={styles.progress}>
      <ProgressBar progress={progress.completedCount / progress.totalCount} />
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function useLastSyncLabel(): string {
  const { t } = useTranslation(['sync', 'common']);
  const { formatShortDate, formatTime } = useFormatters();
  const today = useAppSelector(selectToday);
  const lastSyncAt = useAppSelector(state => selectSyncMeta(state).lastSyncAt);
  if (lastSyncAt === null) {
    return t('neverSynced');
  }
  const date = toCalendarDate(lastSyncAt);
  return t('lastSyncAt', {
    date: date === today ? t('common:today') : formatShortDate(date, today),
    time: formatTime(toTimeOfDay(lastSyncAt)),
  });
}

export function SyncStatusRows() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { localeTag } = useFormatters();
  const lastSyncLabel = useLastSyncLabel();
  const pendingCount = useAppSelector(selectPendingCount);

  return (
    <>
      <TransferProgress />
      <Divider />
      <ListRow icon="clock-check-outline" title={t('lastSync')} value={lastSyncLabel} />
      <Divider />
      <ListRow
        icon="cloud-upload-outline"
        title={t('pendingChanges')}
        value={pendingCount > 0 ? pendingCount.toLocaleString(localeTag) : t('noPendingChanges')}
      />
      <Divider />
      <ListRow
        icon="sync"
        iconColor="primary"
        title={t('syncNow')}
        onPress={() => dispatch(syncNow())}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
