import { type Accent, accents, colors } from '@/constants/design';

export type Tone = Accent | 'plain' | 'inverse';

export function colorOf(tone: Tone): string {
  if (tone === 'plain') return colors.text;
  return tone === 'inverse' ? colors.surface : accents[tone].color;
}
