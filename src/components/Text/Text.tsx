import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { MAX_FONT_SCALE } from '../../theme/useTextLayout';
import { styles, useColorStyles } from './Text.styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        colorStyles[color],
        style,
      ]}
      {...props}
    />
  );
}
