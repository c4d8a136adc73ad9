import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '@chalkline/domain/signatures';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.js';

export function SignatureDrawing({ pathData, strokeWidth = SIGNATURE_STROKE_WIDTH }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX} pointerEvents="none">
      <Path
        d={pathData}
        fill="none"
        stroke={colors.ink}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
