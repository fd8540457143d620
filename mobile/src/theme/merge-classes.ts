import { extendTailwindMerge } from 'tailwind-merge';
import { fontFamilies, radii, typeScale } from './tokens';

/** Joins class names, skipping falsy ones. Of two that set the same property, the later wins. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: {
      'font-size': [{ text: [...Object.keys(typeScale), 'single-line'] }],
      'font-weight': [{ font: Object.keys(fontFamilies) }],
    },
  },
});
