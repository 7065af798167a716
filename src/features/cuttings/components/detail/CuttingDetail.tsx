import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CuttingAggregate } from '../../../../domain/aggregate';
import type { DetailSegment } from '../../../../shared/navigation/routes';
import { Header } from '../../../../shared/ui/Header';
import { Screen } from '../../../../shared/ui/Screen';
import { Segments } from '../../../../shared/ui/Segments';
import type { CommitResult } from '../../../../store/library/commitAction';
import { PhotoTimeline } from '../../../photos/components/PhotoTimeline';
import { useAddPhotos } from '../../../photos/hooks/useAddPhotos';
import { ReminderList } from '../../../reminders/components/ReminderList';
import { DetailMenu } from './DetailMenu';
import { Journal } from './Journal';

const SEGMENTS: readonly DetailSegment[] = ['journal', 'photos', 'reminders'];

interface CuttingDetailProps {
  aggregate: CuttingAggregate;
  segment: DetailSegment;
  onSegmentChange: (segment: DetailSegment) => void;
  onDelete: () => Promise<CommitResult>;
}

export function CuttingDetail({
  aggregate,
  segment,
  onSegmentChange,
  onDelete,
}: CuttingDetailProps) {
  const { t } = useTranslation('cuttingDetail');
  const navigation = useNavigation();
  const { openPhotoSource, sheets } = useAddPhotos(aggregate.id);
  const { cutting } = aggregate;

  const header = (
    <Header
      title={cutting.parentPlant}
      subtitle={cutting.label}
      onBack={navigation.goBack}
      trailing={<DetailMenu cutting={cutting} onDelete={onDelete} />}
    >
      <Segments
        options={SEGMENTS.map(value => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={onSegmentChange}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      {segment === 'journal' && (
        <Journal
          aggregate={aggregate}
          onAddPhoto={openPhotoSource}
          onShowReminders={() => onSegmentChange('reminders')}
        />
      )}
      {segment === 'photos' && <PhotoTimeline aggregate={aggregate} />}
      {segment === 'reminders' && <ReminderList aggregate={aggregate} />}
      {sheets}
    </Screen>
  );
}
