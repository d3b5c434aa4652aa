import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '~/lib/map/camera';

/** Fills the space that is left, and tells its content how big that is. */
export function Measured({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      className="flex-1"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that is out of sight may measure nothing.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
