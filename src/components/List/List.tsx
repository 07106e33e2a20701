import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { GAP } from '../../theme/metrics';
import { Column } from '../Layout/Layout';

interface ListProps<Item> extends FlashListProps<Item> {
  /** Scrolls with the rows, inside the gutters. */
  header?: ReactNode;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
}

/** The virtualized list that fills a screen. */
export function List<Item>({
  header,
  scrollResetKey,
  ...props
}: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [scrollResetKey],
  );
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={useListContentStyle()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gutters gap={GAP} style={{ paddingBottom: GAP }}>
            {header}
          </Column>
        ) : null
      }
      {...props}
    />
  );
}
