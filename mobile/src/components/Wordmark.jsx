import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.js';
import { Text } from './Text.jsx';

/** The app's logo and name. */
export function Wordmark() {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2">
      <Svg width={44} height={28} viewBox="110 256 804 512" fill="none">
        <Path
          d="M226 512H340L402 400L478 690L556 296L628 606L684 512H798"
          stroke={colors.accentText}
          strokeWidth={46}
          strokeLinejoin="round"
        />
        <Circle cx={178} cy={512} r={42} stroke={colors.foreground} strokeWidth={34} />
        <Circle cx={846} cy={512} r={42} stroke={colors.foreground} strokeWidth={34} />
      </Svg>
      <Text variant="heading" weight="bold" maxFontSizeMultiplier={1}>
        Chalkline
      </Text>
    </View>
  );
}
