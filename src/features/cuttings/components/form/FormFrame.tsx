import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CuttingFormResult } from '../../../../domain/cuttingForm';
import { Button } from '../../../../shared/ui/Button';
import { DiscardSheet } from '../../../../shared/ui/DiscardSheet';
import { Header } from '../../../../shared/ui/Header';
import { Screen } from '../../../../shared/ui/Screen';
import type { CuttingForm } from '../../hooks/useCuttingForm';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';

interface FormFrameProps {
  mode: 'new' | 'edit';
  subtitle?: string;
  form: CuttingForm;
  hasChanges: boolean;
  /** Resolves to false when nothing was stored; the form then stays open with its input. */
  onSave: (result: CuttingFormResult) => Promise<boolean>;
  /** Navigates away after a successful save. */
  onSaved: () => void;
  /** Called when the user confirms leaving without saving. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** The header, the Save button and the discard confirmation around the fields. */
export function FormFrame({
  mode,
  subtitle,
  form,
  hasChanges,
  onSave,
  onSaved,
  onDiscard,
  children,
}: FormFrameProps) {
  const { t } = useTranslation(['cuttingForm', 'common']);
  const navigation = useNavigation();
  const leaveConfirmation = useLeaveConfirmation(hasChanges);
  // A second tap can arrive before the button renders as busy, or during the exit transition.
  const hasSaveStartedRef = useRef(false);

  async function saveOnce(result: CuttingFormResult): Promise<void> {
    if (hasSaveStartedRef.current) {
      return;
    }
    hasSaveStartedRef.current = true;
    if (!(await onSave(result))) {
      hasSaveStartedRef.current = false;
      return;
    }
    leaveConfirmation.allowLeave();
    if (navigation.isFocused()) {
      onSaved();
    }
  }

  function discardChanges(): void {
    // A save in progress still needs the input.
    if (!hasSaveStartedRef.current) {
      onDiscard?.();
    }
    leaveConfirmation.confirmLeave();
  }

  return (
    <Screen
      isKeyboardAvoiding
      header={
        <Header title={t(`${mode}Title`)} subtitle={subtitle} onClose={() => navigation.goBack()} />
      }
      footer={
        <Button
          label={t('common:save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => void form.handleSubmit(saveOnce)()}
        />
      }
    >
      {children}
      <DiscardSheet
        isOpen={leaveConfirmation.isConfirmationOpen}
        title={mode === 'new' ? t('discardNewTitle') : undefined}
        onDiscard={discardChanges}
        onKeepEditing={leaveConfirmation.cancelLeave}
      />
    </Screen>
  );
}
