const path = require('node:path');
const palettes = require('./src/theme/palettes.json');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase();

// ThemeScope sets each variable to the active palette's value.
const colors = Object.fromEntries(
  Object.keys(palettes.dark).map((tokenName) => [
    convertToKebabCase(tokenName),
    `rgb(var(--color-${tokenName}) / <alpha-value>)`,
  ]),
);

module.exports = {
  content: [path.join(__dirname, 'App.jsx'), path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    // A phone selects a bundled font by family only, so each weight is a family.
    fontFamily: {
      regular: ['Barlow_400Regular'],
      medium: ['Barlow_500Medium'],
      semibold: ['Barlow_600SemiBold'],
      bold: ['Barlow_700Bold'],
    },
    fontWeight: {},
    fontSize: {
      display: ['56px', '64px'],
      title: ['32px', '38px'],
      subtitle: ['24px', '30px'],
      heading: ['20px', '26px'],
      body: ['17px', '24px'],
      // A line height misplaces the text of a single-line TextInput on iOS.
      field: '17px',
      caption: ['14px', '20px'],
    },
    extend: {
      borderRadius: { control: '14px', card: '20px', bar: '24px', sheet: '26px' },
      maxWidth: { content: '720px' },
    },
  },
};
