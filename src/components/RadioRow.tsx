import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'onPress'
> {
  isSelected: boolean;
}

export const RadioRow = ({isSelected, ...rowProps}: RadioRowProps) => (
  <ListRow
    {...rowProps}
    role="radio"
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    }
  />
);
