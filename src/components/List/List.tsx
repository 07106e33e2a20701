import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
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

/** Enough rows to fill a phone's screen. */
const FIRST_PAINT_ROW_COUNT = 7;

/** Not `useDeferredValue`: FlashList changes its state as it renders, so its render must not be interrupted. */
function useIsFirstPaint(viewKey: string): boolean {
  const [paintedKey, setPaintedKey] = useState<string>();
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPaintedKey(viewKey));
    return () => cancelAnimationFrame(frame);
  }, [viewKey]);
  return paintedKey !== viewKey;
}

interface ListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  header?: ReactNode;
  /** When this value changes, the list returns to its top and paints its first rows first. */
  viewKey?: string;
}

/** A list that recycles its rows, for browsing thousands of them at speed. */
export function List<Item>({
  data,
  header,
  onEndReached,
  viewKey = '',
  ...props
}: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const listProps = useListProps(listRef, header);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [viewKey]);
  const isFirstPaint = useIsFirstPaint(viewKey);
  return (
    <FlashList
      ref={listRef}
      data={isFirstPaint ? data.slice(0, FIRST_PAINT_ROW_COUNT) : data}
      onEndReached={isFirstPaint ? null : onEndReached}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      {...props}
    />
  );
}
