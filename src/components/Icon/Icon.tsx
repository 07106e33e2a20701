import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { ToneName } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Uses the foreground of a tone in place of `color`. */
  tone?: ToneName;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  tone,
  strokeWidth,
}: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={tone ? tones[tone].foreground : colors[color]}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
