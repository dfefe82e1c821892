import { Text as NativeText, type TextProps } from 'react-native';

import { type Accent, accents, colors, type TextSize } from '@/constants/design';

export type Tone = Accent | 'plain' | 'inverse';

export function colorOf(tone: Tone): string {
  if (tone === 'plain') return colors.text;
  return tone === 'inverse' ? colors.surface : accents[tone].color;
}

const SIZES: Record<TextSize, string> = {
  caption: 'text-caption leading-caption',
  body: 'text-body leading-body',
  lead: 'text-lead leading-lead',
  title: 'text-title leading-title',
  heading: 'text-heading leading-heading',
  display: 'text-display leading-display',
};

interface Props extends TextProps {
  size?: TextSize;
  tone?: Tone;
  strong?: boolean;
  /** Makes it a heading of that level, in the strong weight. */
  level?: 1 | 2;
}

export function Text({ size = 'body', tone = 'plain', strong, level, ...props }: Props) {
  const weight = strong || level ? 'font-strong' : 'font-regular';
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      {...props}
      className={`${weight} ${SIZES[size]} ${props.className ?? ''}`}
      style={[{ color: colorOf(tone) }, props.style]}
    />
  );
}
