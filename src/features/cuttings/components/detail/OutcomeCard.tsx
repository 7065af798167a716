import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '../../../../domain/calendar';
import type { Cutting } from '../../../../domain/records';
import { useFormatters } from '../../../../shared/format/useFormatters';
import { spacing } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { FormSheet } from '../../../../shared/ui/FormSheet';
import { IconBadge } from '../../../../shared/ui/IconBadge';
import { IconButton } from '../../../../shared/ui/IconButton';
import { getOutcomeLabel } from '../../../archive/getOutcomeLabel';
import { OUTCOME_APPEARANCES } from '../../../archive/outcomeAppearance';
import { OutcomeForm } from './OutcomeForm';

export function OutcomeCard({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation(['common', 'cuttingDetail']);
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const { archivedAt } = cutting;
  const outcome = cutting.outcome ?? 'none';

  return (
    <Card style={styles.card}>
      <IconBadge {...OUTCOME_APPEARANCES[outcome]} />
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">{getOutcomeLabel(t, cutting)}</AppText>
        {archivedAt !== null && (
          <AppText variant="secondary" color="textSecondary">
            {t('cuttingDetail:outcome.endedOn', {
              date: formatDate(toCalendarDate(archivedAt), 'dayMonthYear'),
            })}
          </AppText>
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('cuttingDetail:outcome.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <FormSheet title={t('cuttingDetail:outcome.edit')} onClose={closeSheet}>
          {onDirtyChange => (
            <OutcomeForm cutting={cutting} onDirtyChange={onDirtyChange} onSaved={closeSheet} />
          )}
        </FormSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
