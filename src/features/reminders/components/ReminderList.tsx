import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CuttingAggregate } from '../../../domain/aggregate';
import { isLive } from '../../../domain/records';
import { normalizeText } from '../../../domain/text';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { NotificationBanner } from './NotificationBanner';
import { PauseBanner } from './PauseBanner';
import { ReminderCard } from './ReminderCard';
import { ReminderFormSheet } from './ReminderFormSheet';

/** The Reminders segment of a cutting. It fills its parent and scrolls. */
export function ReminderList({ aggregate }: { aggregate: CuttingAggregate }) {
  const { t } = useTranslation('reminders');
  const [isAdding, setIsAdding] = useState(false);
  const { archived, method, stage, parentPlant } = aggregate.cutting;
  // Insertion order, so that completing a reminder does not move its card.
  const reminders = aggregate.reminders.filter(isLive);

  const banners = archived ? (
    <Banner icon="archive-outline" message={t('list.archived')} />
  ) : (
    <>
      <NotificationBanner />
      <PauseBanner />
    </>
  );
  const emptyState = (
    <EmptyState
      isInline
      illustration={
        <CuttingIllustration method={method} stage={stage} seed={normalizeText(parentPlant)} />
      }
      title={t('list.emptyTitle')}
      message={t(archived ? 'list.archived' : 'list.emptyMessage')}
    />
  );

  return (
    <ScreenScrollView>
      {reminders.length > 0 ? banners : emptyState}
      {reminders.map(reminder => (
        <ReminderCard key={reminder.id} aggregate={aggregate} reminder={reminder} />
      ))}
      {!archived && <Button icon="plus" label={t('list.add')} onPress={() => setIsAdding(true)} />}
      {isAdding && <ReminderFormSheet aggregate={aggregate} onClose={() => setIsAdding(false)} />}
    </ScreenScrollView>
  );
}
