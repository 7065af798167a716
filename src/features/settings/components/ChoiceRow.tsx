import { useState } from 'react';
import type { IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { OptionSheet, type SheetOption } from '../../../shared/ui/OptionSheet';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  value: Value;
  options: readonly SheetOption<Value>[];
  onSelect: (value: Value) => void;
}

/** Shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string | null>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
