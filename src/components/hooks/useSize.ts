import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };

/** A view's size once it is laid out, and the `onLayout` to give it. A hidden view keeps its last. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0)
      setSize((last) =>
        last?.width === width && last.height === height ? last : { width, height },
      );
  }, []);
  return [size, onLayout];
}
