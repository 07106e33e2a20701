import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styles } from './Touchable.styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress'
> {
  children?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Touchable({
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      onKeyDown={event => {
        // Pressable itself takes Space only as a button.
        if (event.key !== ' ' || role === 'button' || props.disabled) return;
        event.preventDefault();
        props.onPress?.();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
