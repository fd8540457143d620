import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { IconSet } from './icon-set';

/** Extended Latin, Greek, Cyrillic and Vietnamese. */
const EXTENDED_UNICODE_RANGE = 'U+0100-052F, U+1E00-1FFF';

const interFonts = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
};

/** Declares the full files, which a browser downloads only when text on the page needs one. */
function declareExtendedFontFaces(): void {
  for (const [family, assetId] of Object.entries(interFonts)) {
    const source = `url(${Asset.fromModule(assetId).uri})`;
    document.fonts.add(
      new FontFace(family, source, { unicodeRange: EXTENDED_UNICODE_RANGE, display: 'swap' }),
    );
  }
}

/** A phone has the full files installed. A browser starts with Latin subsets a seventh the size. */
function prepareTextFonts(): typeof interFonts {
  if (Platform.OS === 'web') {
    declareExtendedFontFaces();
    /* eslint-disable @typescript-eslint/no-require-imports -- keeps these out of phone bundles */
    return {
      Inter_400Regular: require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
      Inter_500Medium: require('@fontsource/inter/files/inter-latin-500-normal.woff2'),
      Inter_700Bold: require('@fontsource/inter/files/inter-latin-700-normal.woff2'),
      Inter_800ExtraBold: require('@fontsource/inter/files/inter-latin-800-normal.woff2'),
      Inter_900Black: require('@fontsource/inter/files/inter-latin-900-normal.woff2'),
    };
  }
  return interFonts;
}

export const fontAssets = { ...prepareTextFonts(), ...IconSet.font };
