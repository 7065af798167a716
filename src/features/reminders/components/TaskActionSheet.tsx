import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../domain/tasks';
import { getCuttingName, getCuttingQualifier, getTaskName } from '../../../i18n/labels';
import { MenuSheet, type MenuAction } from '../../../shared/ui/MenuSheet';
import { useSnoozeActions } from '../hooks/useSnoozeActions';

/** Open while mounted. */
export function TaskActionSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  const { cutting, reminder } = task;
  const cuttingId = cutting.id;

  const actions: MenuAction[] = [
    {
      label: t('openCutting'),
      subtitle: getCuttingQualifier(cutting) || undefined,
      icon: 'sprout-outline',
      onPress: () => navigation.navigate('CuttingDetail', { cuttingId }),
    },
    ...useSnoozeActions(reminder),
    {
      label: t('editReminders'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('CuttingDetail', { cuttingId, segment: 'reminders' }),
    },
  ];
  const title = t('taskWithName', {
    task: getTaskName(tCommon, reminder),
    name: getCuttingName(tCommon, cutting),
  });
  return <MenuSheet isOpen title={title} actions={actions} onClose={onClose} />;
}
