import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { LIMITS } from '../../../../domain/records';
import { Button } from '../../../../shared/ui/Button';
import { FormTextField } from '../../../../shared/ui/FormTextField';
import { useAppDispatch } from '../../../../store/hooks';
import { createNoteSchema } from './detailSchemas';
import { quickLogEvent } from './detailThunks';
import { SheetSection } from './SheetSection';

interface NoteFormProps {
  cuttingId: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function NoteForm({ cuttingId, onDirtyChange, onSaved }: NoteFormProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ note: createNoteSchema(t, true) })),
    defaultValues: { note: '' },
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async ({ note }) => {
    const { status } = await dispatch(quickLogEvent(cuttingId, 'note', note));
    if (status === 'saved') {
      onSaved();
    }
  });

  return (
    <SheetSection>
      <FormTextField
        control={control}
        name="note"
        label={t('entry.note')}
        placeholder={t('entry.notePlaceholder')}
        characterLimit={LIMITS.noteLength}
        multiline
        autoFocus
      />
      <Button
        label={t('common:save')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </SheetSection>
  );
}
