import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumRecordCounts } from '../../../domain/backupMerge';
import { toCalendarDate, toTimeOfDay } from '../../../domain/calendar';
import { COLLECTION_NAMES } from '../../../domain/records';
import { useFormatters } from '../../../shared/format/useFormatters';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Divider } from '../../../shared/ui/Divider';
import { IconBadge } from '../../../shared/ui/IconBadge';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import type { RestorePlan } from '../../../store/backup/restoreThunks';
import { hasChanges, RestoreChanges } from './RestoreChanges';

function BackupContents({ plan: { backup, contents, fileName } }: { plan: RestorePlan }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const { formatDate, formatTime, localeTag } = useFormatters();
  const date = formatDate(toCalendarDate(backup.createdAt), 'dayMonthYear');
  const time = formatTime(toTimeOfDay(backup.createdAt));
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon="folder-zip-outline" />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{t('restore.createdAt', { date, time })}</AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {fileName}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.totals}>
        {COLLECTION_NAMES.map(name => (
          <View key={name} accessible style={styles.total}>
            <AppText variant="titleSmall">{contents[name].toLocaleString(localeTag)}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`collection.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

interface RestorePlanViewProps {
  plan: RestorePlan;
  onChooseFile: () => void;
}

/** What the chosen file holds, and what restoring it will change. */
export function RestorePlanView({ plan, onChooseFile }: RestorePlanViewProps) {
  const { t } = useTranslation('backup');
  const { summary } = plan;
  return (
    <ScreenScrollView>
      {sumRecordCounts(summary.changes.undeleted) > 0 && (
        <Banner tone="warning" icon="delete-restore" message={t('restore.undeleteWarning')} />
      )}
      <BackupContents plan={plan} />
      {hasChanges(summary) ? (
        <SectionHeader title={t('restore.changesHeading')} />
      ) : (
        <Banner
          icon="check-circle-outline"
          title={t('restore.noChangesTitle')}
          message={t('restore.noChangesMessage')}
        />
      )}
      <RestoreChanges summary={summary} />
      {hasChanges(summary) && (
        <>
          <AppText variant="secondary" color="textSecondary">
            {t('restore.mergeNote')}
          </AppText>
          <Button variant="text" label={t('restore.chooseAnother')} onPress={onChooseFile} />
        </>
      )}
    </ScreenScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  total: { width: '50%' },
}));
