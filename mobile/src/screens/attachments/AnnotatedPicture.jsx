import { buildAnnotationPaths } from '@chalkline/domain/annotations';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Covers its parent with the picture at `uri` and the arrows and circles of `attachment`. */
export function AnnotatedPicture({ attachment, uri, ...imageProps }) {
  const paths = buildAnnotationPaths(attachment);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {/* A disk cache would keep a copy of the picture after sign-out. */}
      <Image
        source={{ uri }}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
      {paths.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${attachment.width} ${attachment.height}`}
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          {paths.map(({ pathData, ...strokeProps }) => (
            <Path
              key={strokeProps.stroke}
              d={pathData}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
              {...strokeProps}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
