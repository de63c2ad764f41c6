const path = require('node:path');

// Tailwind reads its config with a loader that understands TypeScript.
const { palettes, radii } = require('./theme/tokens');

const appFolder = path.dirname(require.resolve('./package.json'));

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, so that a project in another folder can extend this config.
  content: ['app', 'components', 'theme'].map((folder) => `${appFolder}/${folder}/**/*.{ts,tsx}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // These replace Tailwind's own, so no class can name a colour from outside the theme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
