import { ActivityIndicator } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.primary}
      style={{ padding: 2 * GUTTER }}
    />
  );
}
