import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/calendar';
import { getDayCount } from '../../../domain/cuttingActions';
import { getEndInstant } from '../../../domain/cuttingOrder';
import { getCuttingName, getCuttingQualifier, joinLabels } from '../../../i18n/labels';
import { useFormatters } from '../../../shared/format/useFormatters';
import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';
import { selectToday } from '../../../store/clock/clockSlice';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { unarchiveCutting } from '../../../store/library/cuttingThunks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { ChipLine } from '../../cuttings/components/list/ChipLine';
import { CuttingRowFrame } from '../../cuttings/components/list/CuttingRowFrame';
import { getOutcomeLabel } from '../getOutcomeLabel';
import { OUTCOME_APPEARANCES } from '../outcomeAppearance';

export const ArchiveRow = memo(function ArchiveRow({ cuttingId }: { cuttingId: string }) {
  const { t } = useTranslation(['common', 'archive']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const aggregate = useAppSelector(state => selectAggregate(state, cuttingId));
  if (!aggregate) {
    return null;
  }

  const { cutting } = aggregate;
  const outcome = cutting.outcome ?? 'none';
  const endDate = toCalendarDate(getEndInstant(cutting));
  const labels = {
    name: getCuttingName(t, cutting),
    qualifier: getCuttingQualifier(cutting),
    outcome: getOutcomeLabel(t, cutting),
    duration: t('dayCount', { count: getDayCount(cutting, today) }),
    method: t(`method.${cutting.method}`),
    end: t('archive:endedOn', { date: formatShortDate(endDate, today) }),
  };
  const { name } = labels;

  function handleUnarchive(): void {
    void dispatch(
      runUndoableAction(unarchiveCutting(cuttingId), t('archive:unarchived', { name })),
    );
  }

  return (
    <CuttingRowFrame
      aggregate={aggregate}
      name={name}
      qualifier={labels.qualifier}
      accessibilityLabel={Object.values(labels).filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('CuttingDetail', { cuttingId })}
      trailing={
        <IconButton
          icon="archive-arrow-up-outline"
          label={t('archive:unarchive', { name })}
          onPress={handleUnarchive}
        />
      }
    >
      <ChipLine
        chip={{ label: labels.outcome, ...OUTCOME_APPEARANCES[outcome] }}
        text={labels.duration}
      />
      <AppText variant="caption" color="textSecondary">
        {joinLabels(labels.method, labels.end)}
      </AppText>
    </CuttingRowFrame>
  );
});
