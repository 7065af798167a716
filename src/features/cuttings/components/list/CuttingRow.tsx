import { memo } from 'react';
import { joinLabels } from '../../../../i18n/labels';
import { DoneButton } from '../../../reminders/components/DoneButton';
import { useCuttingSummary } from '../../hooks/useCuttingSummary';
import { ChipLine } from './ChipLine';
import { CuttingRowFrame } from './CuttingRowFrame';
import { IconLabel } from './IconLabel';

export const CuttingRow = memo(function CuttingRow({ cuttingId }: { cuttingId: string }) {
  const summary = useCuttingSummary(cuttingId);
  if (!summary) {
    return null;
  }
  const { aggregate, labels, task } = summary;
  const { dueReminder } = task;

  return (
    <CuttingRowFrame
      aggregate={aggregate}
      name={labels.name}
      qualifier={labels.qualifier}
      accessibilityLabel={summary.accessibilityLabel}
      onPress={summary.openDetail}
      trailing={dueReminder && <DoneButton cutting={aggregate.cutting} reminder={dueReminder} />}
    >
      <ChipLine chip={{ label: labels.stage }} text={joinLabels(labels.day, labels.method)} />
      <IconLabel icon={task.icon} color={task.tint} label={joinLabels(task.title, task.dueLabel)} />
    </CuttingRowFrame>
  );
});
