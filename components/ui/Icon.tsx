import Ionicons from '@expo/vector-icons/Ionicons';

import { colorOf, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 22, tone = 'plain' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colorOf(tone)} />;
}
