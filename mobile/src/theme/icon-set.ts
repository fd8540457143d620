import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/generated/icon-glyphs.json';
import font from '../../assets/generated/icons.ttf';

/** The Ionicons whose names the source holds as whole strings. build-icon-font.js writes its files. */
export const IconSet = createIconSet<string, 'icons'>(glyphs, 'icons', font);
