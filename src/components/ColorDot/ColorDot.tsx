import { View } from 'react-native';

const RADIUS = 6;

export function ColorDot({ color }: { color: string }) {
  return (
    <View
      style={{ padding: RADIUS, borderRadius: RADIUS, backgroundColor: color }}
    />
  );
}
