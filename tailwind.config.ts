import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { type Palette, PALETTES } from './constants/colors';

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10, 11, 12, 16, 44, 56];

const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]));

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module typings
  presets: [require('nativewind/preset')],
  // Otherwise every element on the web declares some fifty variables, which slows each restyling.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // In pixels, so that large text gets the room and the gutters and corners do not.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { lg: '8px', xl: '12px', '2xl': '16px', '3xl': '32px', full: '9999px' },
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with this one.
      gray: { 400: 'rgb(var(--muted))' },
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
  },
  plugins: [
    // On the root, so that the tokens also reach inside sheets.
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
