import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const RETRY_DELAY_MS = 80;

interface IndexScroller<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  scrollToIndex(index: number): void;
  handleScrollFailure: FlatListProps<Item>['onScrollToIndexFailed'];
}

/** Scrolls a virtualized list of variable-height rows to a row that may not be rendered yet. */
export function useScrollToIndex<Item>(): IndexScroller<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMotionReduced = useReducedMotion();

  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  function scrollToIndex(index: number): void {
    clearTimeout(retryTimerRef.current);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  }

  return {
    listRef,
    scrollToIndex,
    handleScrollFailure({ index, averageItemLength }) {
      // Jumping to an estimate makes the list render and measure the rows there.
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retryTimerRef.current = setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
    },
  };
}
