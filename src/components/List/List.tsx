import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useListProps } from './useListProps';

/**
 * Sends a layout event to the cell's current handler. A browser delivers the event late, and an
 * earlier handler throws if its index has left the list by then.
 */
function Cell({ onLayout, ...props }: ViewProps) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => (handlerRef.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => handlerRef.current?.(event)} />;
}

interface ListProps<Item> extends FlashListProps<Item> {
  header?: ReactNode;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
}

/** A list that recycles its rows, for browsing thousands of them at speed. */
export function List<Item>({
  header,
  scrollResetKey,
  ...props
}: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const listProps = useListProps(listRef, header);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [scrollResetKey],
  );
  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      {...props}
    />
  );
}
