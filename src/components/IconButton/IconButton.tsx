import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../../theme/colors';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './IconButton.styles';

const ICON_COLORS = {
  outline: 'text',
  tint: 'onTint',
  plain: 'secondaryText',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon glyph={icon} size={19} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
