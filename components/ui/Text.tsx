import { Text as NativeText, type TextProps } from 'react-native';

import type { TextSize } from '@/constants/design';

import { colorOf, type Tone } from './tones';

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
