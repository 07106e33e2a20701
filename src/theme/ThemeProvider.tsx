import { type ReactNode, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createTextLayout, TextLayoutContext } from './useTextLayout';
import { ThemeContext, THEMES } from './useTheme';

/** Follows the system's color scheme, and its text size unless `fontScale` is given. */
export function ThemeProvider({
  fontScale,
  children,
}: {
  fontScale?: number;
  children: ReactNode;
}) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const textLayout = useMemo(
    () => createTextLayout(width, fontScale ?? systemFontScale),
    [fontScale, systemFontScale, width],
  );
  return (
    <ThemeContext value={theme}>
      <TextLayoutContext value={textLayout}>{children}</TextLayoutContext>
    </ThemeContext>
  );
}
