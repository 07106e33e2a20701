import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tint: 'onTint',
  outline: 'text',
  destructive: 'onError',
  link: 'primary',
  subtle: 'secondaryText',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLarge?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLarge,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon glyph={icon} size={17} color={color} />}
      <Text variant={isLarge ? 'cardTitle' : 'label'} color={color} isCentered>
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
}
