import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

/** The keys are the font families of tailwind.config.cjs. */
export const FONTS = { Barlow_400Regular, Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold };
