import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fills the free space, and centres `children({ width, height })` in it. */
export function MeasuredArea({ children }) {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState({ width, height: width });
  return (
    <View className="flex-1" onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">{children(size)}</View>
    </View>
  );
}
