import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  createBlankValues,
  createValuesFromSource,
  type CuttingFormResult,
} from '../../../../domain/cuttingForm';
import { joinLabels } from '../../../../i18n/labels';
import { useServices } from '../../../../shared/ServicesContext';
import { Banner } from '../../../../shared/ui/Banner';
import { selectToday } from '../../../../store/clock/clockSlice';
import { selectPreferences, updatePreferences } from '../../../../store/documents/documentThunks';
import type { NewCuttingDraft } from '../../../../store/documents/draft';
import { pickPhotosWithDraft } from '../../../../store/documents/draftThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { createCutting } from '../../../../store/library/cuttingThunks';
import { selectAggregate } from '../../../../store/library/librarySelectors';
import {
  addPhotos,
  type PhotoSource,
  type PickedPhoto,
} from '../../../../store/photos/photoThunks';
import { useCuttingForm } from '../../hooks/useCuttingForm';
import { FormFields } from './FormFields';
import { FormFrame } from './FormFrame';
import { PhotoSection } from './PhotoSection';
import { ReminderSwitch } from './ReminderSwitch';

interface NewCuttingFormProps {
  sourceCuttingId: string | null;
  /** Input that was recovered after the app was killed. */
  draft: NewCuttingDraft | null;
}

export function NewCuttingForm({ sourceCuttingId, draft }: NewCuttingFormProps) {
  const { t } = useTranslation('cuttingForm');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const today = useAppSelector(selectToday);
  const { lastMethod, defaultReminderTime } = useAppSelector(selectPreferences);
  const source = useAppSelector(state =>
    sourceCuttingId ? selectAggregate(state, sourceCuttingId)?.cutting : undefined,
  );
  const [cuttingId] = useState(() => createUuid());
  const [photos, setPhotos] = useState(draft?.photos ?? []);
  const prefilledValues = source
    ? createValuesFromSource(source, today)
    : createBlankValues(lastMethod, today);
  const form = useCuttingForm(draft?.values ?? prefilledValues);

  async function attachPhotos(photoSource: PhotoSource): Promise<void> {
    const pickedPhotos = await dispatch(
      pickPhotosWithDraft(photoSource, { values: form.getValues(), sourceCuttingId, photos }),
    );
    setPhotos(currentPhotos => [...currentPhotos, ...pickedPhotos]);
  }

  function removePhoto(removedPhoto: PickedPhoto): void {
    setPhotos(currentPhotos => currentPhotos.filter(photo => photo !== removedPhoto));
    void photoPicker.discardPhoto(removedPhoto);
  }

  async function saveCutting({ hasDefaultReminders, ...details }: CuttingFormResult) {
    const reminderTime = hasDefaultReminders ? defaultReminderTime : null;
    const { status } = await dispatch(
      createCutting({ id: cuttingId, details, sourceCuttingId, reminderTime }),
    );
    if (status !== 'saved') {
      return false;
    }
    if (details.method !== lastMethod) {
      void dispatch(updatePreferences({ lastMethod: details.method }));
    }
    void dispatch(addPhotos(cuttingId, photos));
    return true;
  }

  return (
    <FormFrame
      mode="new"
      subtitle={source && t('takenFrom', { name: joinLabels(source.parentPlant, source.label) })}
      form={form}
      hasChanges={form.formState.isDirty || photos.length > 0 || draft !== null}
      onSave={saveCutting}
      onDiscard={() => photos.forEach(photo => void photoPicker.discardPhoto(photo))}
      onSaved={() => navigation.dispatch(StackActions.replace('CuttingDetail', { cuttingId }))}
    >
      <FormFields
        form={form}
        hasMethodSuggestion
        banner={draft && <Banner message={t('draftRestored')} />}
        photoSection={<PhotoSection photos={photos} onPick={attachPhotos} onRemove={removePhoto} />}
        reminderSwitch={<ReminderSwitch control={form.control} />}
      />
    </FormFrame>
  );
}
