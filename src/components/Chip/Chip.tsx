import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './Chip.styles';

export interface ChipProps {
  label: string;
  tone?: ToneName;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** For a chip that is itself a control. */
  isLarge?: boolean;
}

export const Chip = memo(function Chip({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  isLarge,
}: ChipProps) {
  const toneStyles = useTheme().tones[tone].styles;
  return (
    <View style={[styles.chip, isLarge && styles.large, toneStyles.fill]}>
      {icon && <Icon glyph={icon} size={13} tone={tone} />}
      <Text variant="chip" style={toneStyles.text}>
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} size={14} tone={tone} />}
    </View>
  );
});
