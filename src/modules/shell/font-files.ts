import { ICON_FONT } from '@/constants/icons';
import { FONTS } from '@/constants/theme';

export const FONT_FILES: Record<string, number> = {
  [FONTS.regular]: require('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf'),
  [FONTS.bold]: require('@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf'),
  [ICON_FONT]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};
