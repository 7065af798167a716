import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a radio group. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'outline'}
          size={24}
        />
      }
      {...rowProps}
    />
  );
}
