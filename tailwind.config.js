const path = require('node:path');
const plugin = require('tailwindcss/plugin');
const { fixedColors, palettes } = require('./constants/colors');
const { fonts } = require('./constants/fonts');

const mapEntries = (object, convert) => Object.fromEntries(Object.entries(object).map(convert));
const variables = (palette) => mapEntries(palette, ([name, value]) => [`--${name}`, value]);
/** Named in points and set in rem, so that text follows the browser's font size. */
const inRem = (sizes) => Object.fromEntries(sizes.map((size) => [size, `${size / 16}rem`]));

/** These set rules on `*`, used or not, which slows all styling. React Native for Web has a reset of its own. */
const touchingEveryElement = [
  'preflight',
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components,constants}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(touchingEveryElement.map((name) => [name, false])),
  theme: {
    colors: { ...fixedColors, ...mapEntries(palettes.light, ([name]) => [name, `var(--${name})`]) },
    fontFamily: mapEntries(fonts, ([name, family]) => [name, [family, 'sans-serif']]),
    fontSize: inRem([11, 12, 13, 13.5, 14, 15, 16, 18, 24]),
    lineHeight: inRem([17, 18, 19, 20, 21, 24, 30]),
    extend: {
      screens: { low: { raw: '(max-height: 22rem)' } },
      keyframes: { rise: { from: { transform: 'translateY(24px)' } } },
      animation: { rise: 'rise 140ms ease-in-out' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variables(palettes.light), '.dark:root': variables(palettes.dark) }),
    ),
  ],
};
