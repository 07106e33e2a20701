import { Button } from '../Button/Button';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a set of exclusive choices. Its parent has the role `radiogroup`. */
export function FilterChip({ label, isSelected, onPress }: FilterChipProps) {
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      label={label}
      variant={isSelected ? 'primary' : 'outline'}
      onPress={onPress}
    />
  );
}
