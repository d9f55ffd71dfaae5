import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  readonly width: number;
  readonly height: number;
}

/** The size of the view that gets the returned `onLayout` handler; 0 × 0 before its first layout. */
export function useLayoutSize(): [
  LayoutSize,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A view on a covered route can report a zero size, which is not its layout.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
