import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import semiboldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import boldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?url';
import iconsUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import {fontFamilies} from '@styles/tokens';

const FONT_URLS = {
  [fontFamilies.regular]: regularUrl,
  [fontFamilies.semibold]: semiboldUrl,
  [fontFamilies.bold]: boldUrl,
  MaterialDesignIcons: iconsUrl,
};

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
