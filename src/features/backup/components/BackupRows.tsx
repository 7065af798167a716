import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/calendar';
import { useFormatters } from '../../../shared/format/useFormatters';
import { Divider } from '../../../shared/ui/Divider';
import { ListRow } from '../../../shared/ui/ListRow';
import { selectPreferences } from '../../../store/documents/documentThunks';
import { useAppSelector } from '../../../store/hooks';
import { useBackup } from '../hooks/useBackup';
import { BackupSheet } from './BackupSheet';

export function BackupRows() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const lastBackupAt = useAppSelector(state => selectPreferences(state).lastBackupAt);
  const backupFlow = useBackup();
  const lastBackupLabel =
    lastBackupAt === null
      ? t('rows.noBackup')
      : t('rows.lastBackup', { date: formatDate(toCalendarDate(lastBackupAt), 'dayMonthYear') });

  return (
    <>
      <ListRow
        icon="content-save-outline"
        title={t('rows.create')}
        subtitle={lastBackupLabel}
        onPress={backupFlow.startBackup}
      />
      <Divider />
      <ListRow
        icon="backup-restore"
        title={t('rows.restore')}
        hasChevron
        onPress={() => navigation.navigate('Restore')}
      />
      <BackupSheet {...backupFlow} />
    </>
  );
}
