import { type FlexAlignType, View, type ViewProps } from 'react-native';
import { GAP } from '../../theme/metrics';
import { useTextLayout } from '../../theme/useTextLayout';
import { getFlowStyle, useStyles } from './Layout.styles';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  /** With `fill` in a wrapping row: the width, at normal text size, below which it wraps. */
  basis?: number;
  /** Adds the screen's horizontal gutters. */
  gutters?: boolean;
}

export function Column({
  gap = 0,
  align,
  fill,
  basis,
  gutters,
  style,
  ...props
}: ColumnProps) {
  const styles = useStyles();
  const { fontScale } = useTextLayout();
  return (
    <View
      style={[
        getFlowStyle(gap, align),
        fill && styles.fill,
        basis !== undefined && [
          styles.wrappingFill,
          { flexBasis: basis * fontScale },
        ],
        gutters && styles.gutters,
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last children to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = GAP,
  align = 'center',
  wrap,
  spread,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}
