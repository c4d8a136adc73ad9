import { isConvex } from '@chalkline/domain/pageCorners';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.js';
import { CornerHandle, HANDLE_RADIUS } from './CornerHandle.jsx';
import { fitPicture } from './geometry.js';
import { Magnifier } from './Magnifier.jsx';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

/** Shows the picture `source` within `area`, with a handle on each of the page's `corners`. */
export function CropFrame({ source, area, corners, onCornersChange }) {
  const { colors } = useTheme();
  const [draggedIndex, setDraggedIndex] = useState(null);
  const size = fitPicture(source, area, HANDLE_RADIUS);
  const pagePath = `M${corners.map(({ x, y }) => `${x * size.width} ${y * size.height}`).join('L')}Z`;
  const surroundingPath = `M0 0H${size.width}V${size.height}H0Z${pagePath}`;

  function moveCorner(movedIndex, position) {
    const nextCorners = corners.map((corner, index) => (index === movedIndex ? position : corner));
    if (isConvex(nextCorners)) onCornersChange(nextCorners);
  }

  return (
    <View>
      <View pointerEvents="none" style={{ ...size, margin: HANDLE_RADIUS }}>
        <Image source={{ uri: source.uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path d={surroundingPath} fill={colors.scrim} fillOpacity={0.5} fillRule="evenodd" />
          <Path d={pagePath} fill="none" stroke={colors.accent} strokeWidth={2} />
        </Svg>
      </View>
      {CORNER_NAMES.map((name, index) => (
        <CornerHandle
          key={name}
          name={name}
          corner={corners[index]}
          size={size}
          onMove={(position) => moveCorner(index, position)}
          onDragChange={(isDragging) => setDraggedIndex(isDragging ? index : null)}
        />
      ))}
      {draggedIndex !== null && (
        <Magnifier uri={source.uri} size={size} corner={corners[draggedIndex]} />
      )}
    </View>
  );
}
