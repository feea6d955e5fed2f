import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** Loads the fonts that a phone build embeds. In a browser, an imported asset is its URL. */
export async function loadFonts() {
  const urlsByFamily = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
  await Promise.allSettled(
    Object.entries(urlsByFamily).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url("${url}")`).load()),
    ),
  );
}
