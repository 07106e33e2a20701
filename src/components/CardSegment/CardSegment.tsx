import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../Layout/Layout';
import { useStyles } from './CardSegment.styles';

export interface SegmentPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

interface CardSegmentProps extends SegmentPosition {
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row of a card that is too long to mount whole. Adjacent segments look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = !isLast,
  children,
}: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.clip,
        isFirst && styles.firstClip,
        isLast && styles.lastClip,
      ]}
    >
      <View
        style={[
          styles.surface,
          isFirst && styles.firstSurface,
          isLast && styles.lastSurface,
        ]}
      />
      {children}
      {hasDivider && <Divider />}
    </View>
  );
}
