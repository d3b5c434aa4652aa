const { mapValues } = require('es-toolkit');
const { PALETTES } = require('./src/theme/colors');
const { FACES, TEXT_SIZES } = require('./src/theme/typography');

// Colors and sizes are variables that ThemeProvider sets, so no class needs a dark or large twin.
module.exports = {
  content: {
    relative: true,
    files: ['./src/**/*.{ts,tsx}', './dev/stand-ins/**/*.tsx', './dev/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: mapValues(PALETTES.light, (_, name) => `var(--color-${name})`),
    fontSize: mapValues(TEXT_SIZES, (_, name) => [`var(--size-${name})`, `var(--leading-${name})`]),
    extend: {
      fontFamily: Object.fromEntries(FACES.map((face) => [face, `wingseed-${face}`])),
    },
  },
};
