import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ToneName } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'positive',
  size = 40,
}: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      style={{ padding: size / 4, borderRadius: size / 3, backgroundColor }}
    >
      <Icon glyph={icon} size={size / 2} tone={tone} />
    </View>
  );
}
