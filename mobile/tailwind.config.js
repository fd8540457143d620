const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const {
  contentMaxWidth,
  fontFamilies,
  palettes,
  pixelsPerRem,
  radii,
  typeScale,
} = require('./src/theme/tokens');

function mapValues(object, convert) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value, key)]),
  );
}

function toCssVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // AppText builds its colour class from a prop.
  safelist: Object.keys(palettes.light).map((name) => `text-${name}`),
  // Even when unused, these set 50 variables on every element, which slows each style recalculation.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with gray.400.
      gray: { 400: 'var(--color-muted)' },
      ...mapValues(palettes.light, (_color, name) => `var(--color-${name})`),
    },
    // Each weight is its own font file, so `font-bold` selects a family.
    fontWeight: {},
    fontFamily: mapValues(fontFamilies, (family) => [family, 'sans-serif']),
    // Type is in rem and spacing in px: a larger text setting grows the text alone.
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight }) => [
      `${fontSize / pixelsPerRem}rem`,
      `${lineHeight / pixelsPerRem}rem`,
    ]),
    spacing: mapValues(defaultTheme.spacing, (length) =>
      length.endsWith('rem') ? `${parseFloat(length) * pixelsPerRem}px` : length,
    ),
    extend: {
      // `border-hairline` is a colour here. This empties NativeWind's width of the same name, which
      // would outline all four sides on a phone.
      borderWidth: { hairline: [] },
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      // With a line height, iOS misaligns and wraps the text of a single-line input.
      fontSize: { 'single-line': `${typeScale.body.fontSize / pixelsPerRem}rem` },
      maxWidth: { content: `${contentMaxWidth}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(palettes.light),
        '.dark:root': toCssVariables(palettes.dark),
      }),
  ],
};
