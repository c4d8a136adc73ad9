import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { View } from 'react-native';

const DIAMETER = 112;
const ZOOM = 2.5;

/** Shows what the finger covers at `corner`, on the opposite side of the picture. */
export function Magnifier({ uri, size, corner }) {
  const width = size.width * ZOOM;
  const height = size.height * ZOOM;
  const left = DIAMETER / 2 - corner.x * width;
  const top = DIAMETER / 2 - corner.y * height;
  return (
    <View
      pointerEvents="none"
      className={clsx(
        'absolute top-0 items-center justify-center overflow-hidden rounded-full bg-card',
        corner.x < 0.5 ? 'right-0' : 'left-0',
      )}
      style={{ width: DIAMETER, height: DIAMETER }}
    >
      <Image
        source={{ uri }}
        cachePolicy="memory"
        style={{ position: 'absolute', left, top, width, height }}
      />
      <View className="absolute h-6 w-0.5 bg-accent" />
      <View className="absolute h-0.5 w-6 bg-accent" />
      <View className="absolute inset-0 rounded-full border-2 border-accent-text" />
    </View>
  );
}
