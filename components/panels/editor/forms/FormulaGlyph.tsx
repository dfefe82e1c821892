import { Platform, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { colors } from '@/constants/design';
import type { FORMULAS } from '@/core/editor/snippets';

export type FormulaName = keyof typeof FORMULAS;

const SERIF = Platform.select({ ios: 'Times New Roman', default: 'serif' });

interface Glyph {
  letters: [text: string, x: number, y: number, size: number][];
  strokes?: string;
  upright?: boolean;
}

// Drawn, since a phone's fonts lack a stacked fraction and an arrow over a letter.
const GLYPHS: Record<FormulaName, Glyph> = {
  fraction: {
    letters: [
      ['a', 16, 13, 14],
      ['b', 16, 29, 14],
    ],
    strokes: 'M10 16h12',
  },
  root: { letters: [['x', 21, 22, 17]], strokes: 'M4 18l3-2 4 8 4-15h13' },
  power: {
    letters: [
      ['x', 12, 22, 18],
      ['n', 22, 15, 12],
    ],
  },
  vector: { letters: [['u', 15, 23, 18]], strokes: 'M11 9h11m-3-2.5L22 9l-3 2.5' },
  limit: { letters: [['lim', 16, 21, 16]], upright: true },
  chemistry: {
    letters: [
      ['H', 7, 21, 14],
      ['2', 16, 24, 10],
      ['O', 25, 21, 14],
    ],
    upright: true,
  },
};

export function FormulaGlyph({ name }: { name: FormulaName }) {
  const { letters, strokes, upright } = GLYPHS[name];
  return (
    <View aria-hidden>
      <Svg width={32} height={32}>
        {strokes && <Path d={strokes} fill="none" stroke={colors.text} strokeLinejoin="round" />}
        {letters.map(([text, x, y, fontSize]) => (
          <Text
            key={text}
            {...{ x, y, fontSize }}
            fill={colors.text}
            fontFamily={SERIF}
            fontStyle={upright ? 'normal' : 'italic'}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
