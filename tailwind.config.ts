import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { accents, colors, fonts, fontSizes, lineHeights, radii, sizes } from './constants/design';

function mapTokens<T>(tokens: Record<string, T>, toCss: (value: T) => unknown) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, toCss(value)]));
}

const inPixels = (tokens: Record<string, number>) => mapTokens(tokens, (value) => `${value}px`);

export default {
  content: { relative: true, files: ['./components/**/*.tsx'] },
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    extend: {
      colors: { ...colors, ...mapTokens(accents, ({ color, tint }) => ({ DEFAULT: color, tint })) },
      fontFamily: mapTokens(fonts, (name) => [name, 'sans-serif']),
      fontSize: inPixels(fontSizes),
      lineHeight: inPixels(lineHeights),
      borderRadius: inPixels(radii),
      spacing: inPixels(sizes),
    },
  },
} as Config;
