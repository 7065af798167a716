import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDanger?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  title: string;
  actions: readonly MenuAction[];
  /** Also called just before the chosen action's `onPress`, which may open another sheet. */
  onClose: () => void;
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet isPadded={false} {...sheetProps}>
      {actions.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
