const path = require('node:path');
const plugin = require('tailwindcss/plugin');
const { fixedColors, palettes } = require('./constants/colors');
const { fonts } = require('./constants/fonts');

const mapEntries = (object, convert) => Object.fromEntries(Object.entries(object).map(convert));
const variables = (palette) => mapEntries(palette, ([name, value]) => [`--${name}`, value]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components,constants}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...fixedColors, ...mapEntries(palettes.light, ([name]) => [name, `var(--${name})`]) },
    fontFamily: mapEntries(fonts, ([name, family]) => [name, [family, 'sans-serif']]),
    extend: {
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
