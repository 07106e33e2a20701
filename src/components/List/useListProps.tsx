import { useScrollToTop } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { GAP } from '../../theme/metrics';
import { Column } from '../Layout/Layout';

/** Returns the props that every list filling a screen shares. `header` scrolls with the rows. */
export function useListProps(
  listRef: Parameters<typeof useScrollToTop>[0],
  header: ReactNode,
) {
  useScrollToTop(listRef);
  return {
    contentContainerStyle: useListContentStyle(),
    // In a browser, `keyboardDismissMode` also blurs the input when the app scrolls the list.
    onScrollBeginDrag: () => Keyboard.dismiss(),
    keyboardShouldPersistTaps: 'handled',
    ListHeaderComponent: header ? (
      <Column gutters gap={GAP} style={{ paddingBottom: GAP }}>
        {header}
      </Column>
    ) : null,
  } as const;
}
