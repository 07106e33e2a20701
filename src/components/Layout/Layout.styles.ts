import { weakMapMemoize } from '@reduxjs/toolkit';
import { type FlexAlignType, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // Yoga ignores the basis of a lone child that both grows and shrinks.
  wrappingFill: { flexShrink: 0, maxWidth: '100%' },
  gutters: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.border },
}));

export const getFlowStyle = weakMapMemoize(
  (gap: number, alignItems?: FlexAlignType) =>
    StyleSheet.create({ flow: { gap, alignItems } }).flow,
);
