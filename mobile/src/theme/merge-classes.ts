import { extendTailwindMerge } from 'tailwind-merge';
import { fontFamilies, radii, typeScale } from './tokens';

/** Joins class names, skipping falsy ones. Of two that set the same property, the later wins. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    theme: {
      text: [...Object.keys(typeScale), 'single-line'],
      radius: Object.keys(radii),
      'font-weight': Object.keys(fontFamilies),
    },
  },
});
