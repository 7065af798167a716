import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findLiveRecord, type CuttingAggregate } from '../../../../domain/aggregate';
import { getHistory } from '../../../../domain/events';
import type { CuttingEvent } from '../../../../domain/records';
import { joinLabels } from '../../../../i18n/labels';
import { useFormatters } from '../../../../shared/format/useFormatters';
import { useListPadding } from '../../../../shared/hooks/useListPadding';
import { spacing } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { FormSheet } from '../../../../shared/ui/FormSheet';
import { SectionHeader } from '../../../../shared/ui/SectionHeader';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppSelector } from '../../../../store/hooks';
import { RootingEstimate } from '../../../insights/components/RootingEstimate';
import { usePottingFlow } from '../../hooks/usePottingFlow';
import { EventForm } from './EventForm';
import { PottingSheets } from './PottingSheets';
import { getEventName } from './eventLabels';
import { EventRow } from './EventRow';
import { Hero } from './Hero';
import { HistoryEntry } from './HistoryEntry';
import { JournalReminders } from './JournalReminders';
import { Lineage } from './Lineage';
import { OutcomeCard } from './OutcomeCard';
import { QuickLogGrid } from './QuickLogGrid';
import { StageStepper } from './StageStepper';

interface JournalProps {
  aggregate: CuttingAggregate;
  onAddPhoto: () => void;
  onShowReminders: () => void;
}

export function Journal({ aggregate, onAddPhoto, onShowReminders }: JournalProps) {
  const { t } = useTranslation(['common', 'cuttingDetail']);
  const listPadding = useListPadding();
  const today = useAppSelector(selectToday);
  const { formatShortDate } = useFormatters();
  const { cutting, events, photos } = aggregate;
  const history = useMemo(() => getHistory(events).reverse(), [events]);
  const pottingFlow = usePottingFlow(aggregate);
  const [editedEvent, setEditedEvent] = useState<CuttingEvent | null>(null);
  const closeSheet = () => setEditedEvent(null);

  const header = (
    <View style={styles.header}>
      <Hero aggregate={aggregate} />
      {cutting.archived ? (
        <OutcomeCard cutting={cutting} />
      ) : (
        <JournalReminders aggregate={aggregate} onShowReminders={onShowReminders} />
      )}
      <QuickLogGrid
        cutting={cutting}
        onAddPhoto={onAddPhoto}
        onPottedUp={pottingFlow.startPotting}
      />
      <StageStepper cutting={cutting} onPotted={pottingFlow.offerArchiving} />
      <RootingEstimate aggregate={aggregate} />
      <Lineage cutting={cutting} />
      <SectionHeader title={t('cuttingDetail:history.title')} />
    </View>
  );
  const startRow = (
    <Card accessible isPadded={false}>
      <HistoryEntry
        icon="content-cut"
        tint="accent"
        title={t('cuttingDetail:history.start')}
        timestamp={joinLabels(
          t('dayNumber', { day: 1 }),
          formatShortDate(cutting.startDate, today),
        )}
      />
    </Card>
  );

  return (
    <>
      <FlashList
        data={history}
        keyExtractor={event => event.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <EventRow
              event={item}
              photo={item.photoId ? findLiveRecord(photos, item.photoId) : undefined}
              startDate={cutting.startDate}
              onEdit={setEditedEvent}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={startRow}
        contentContainerStyle={listPadding}
        // Anchoring to the first row would scroll the quick-log buttons whenever one logs an event.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <PottingSheets cutting={cutting} flow={pottingFlow} />
      {editedEvent && (
        <FormSheet title={getEventName(t, editedEvent)} onClose={closeSheet}>
          {onDirtyChange => (
            <EventForm
              cutting={cutting}
              event={editedEvent}
              onDirtyChange={onDirtyChange}
              onSaved={closeSheet}
            />
          )}
        </FormSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { paddingBottom: spacing.sm },
});
