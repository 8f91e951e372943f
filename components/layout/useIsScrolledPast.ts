import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Returns whether a scroll view has passed `offset`, and the `onScroll` handler that tracks it. */
export function useIsScrolledPast(offset: number): [boolean, ScrollViewProps['onScroll']] {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  return [
    isScrolledPast,
    ({ nativeEvent }) => setIsScrolledPast(nativeEvent.contentOffset.y > offset),
  ];
}
