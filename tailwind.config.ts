// @ts-expect-error The preset ships no types.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS, FONTS, RADII, TYPE_SCALE } from './src/theme/tokens';

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 32];

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  // The weight is in the font's file. `font-medium` would set both.
  corePlugins: { fontWeight: false },
  theme: {
    // Text in rem and space in pixels: a larger font size grows only the text, in a browser as on a phone.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: mapValues(TYPE_SCALE, ([size, lineHeight]) => [`${size / 16}rem`, `${lineHeight / 16}rem`]),
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      fontFamily: mapValues(FONTS, (font) => [font, 'sans-serif']),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
