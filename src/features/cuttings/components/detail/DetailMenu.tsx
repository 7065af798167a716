import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cutting } from '../../../../domain/records';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { IconButton } from '../../../../shared/ui/IconButton';
import { MenuSheet, type MenuAction } from '../../../../shared/ui/MenuSheet';
import { Sheet } from '../../../../shared/ui/Sheet';
import { runUndoableAction } from '../../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../../store/hooks';
import type { CommitResult } from '../../../../store/library/commitAction';
import { unarchiveCutting } from '../../../../store/library/cuttingThunks';
import { useStartCutting } from '../../hooks/useStartCutting';
import { ArchiveForm } from './ArchiveForm';

type SheetName = 'menu' | 'archive' | 'markFailed' | 'delete';

interface DetailMenuProps {
  cutting: Cutting;
  onDelete: () => Promise<CommitResult>;
}

/** The header's menu button, with the sheets that its actions open. */
export function DetailMenu({ cutting, onDelete }: DetailMenuProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const startCutting = useStartCutting();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  async function handleDelete() {
    setIsDeleting(true);
    const { status } = await onDelete();
    setIsDeleting(false);
    if (status === 'saved') {
      closeSheet();
    }
  }

  const unarchiveAction: MenuAction = {
    label: t('menu.unarchive'),
    icon: 'archive-arrow-up-outline',
    onPress: () =>
      void dispatch(runUndoableAction(unarchiveCutting(cutting.id), t('archive.unarchived'))),
  };
  const archiveActions: MenuAction[] = [
    { label: t('menu.archive'), icon: 'archive-outline', onPress: () => setOpenSheet('archive') },
    { label: t('menu.markFailed'), icon: 'leaf-off', onPress: () => setOpenSheet('markFailed') },
  ];
  const actions: MenuAction[] = [
    {
      label: t('common:edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('CuttingForm', { cuttingId: cutting.id }),
    },
    { label: t('menu.takeAnother'), icon: 'content-cut', onPress: () => startCutting(cutting.id) },
    ...(cutting.archived ? [unarchiveAction] : archiveActions),
    {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      isDanger: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('menu.open')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={cutting.parentPlant}
        actions={actions}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'archive'}
        isPadded={false}
        title={t('archive.title')}
        onClose={closeSheet}
      >
        <ArchiveForm cutting={cutting} submitLabel={t('menu.archive')} onSaved={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'markFailed'}
        isPadded={false}
        title={t('menu.markFailed')}
        onClose={closeSheet}
      >
        <ArchiveForm
          cutting={cutting}
          fixedOutcome="failed"
          submitLabel={t('menu.markFailed')}
          onSaved={closeSheet}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        isDanger
        isLoading={isDeleting}
        title={t('delete.title', { name: cutting.parentPlant })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => void handleDelete()}
        onClose={closeSheet}
      />
    </>
  );
}
