import { View } from 'react-native';

import { type Accent, accents, colors } from '@/constants/design';

interface Props {
  /** From 0 to 1. */
  share: number;
  accent: Accent;
  /** For a bar drawn on the accent's own tint. */
  onTint?: boolean;
}

/** Always sits beside a text that says the same. */
export function ProgressBar({ share, accent, onTint }: Props) {
  const { color, tint } = accents[accent];
  return (
    <View
      aria-hidden
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: onTint ? colors.surface : tint }}
    >
      <View
        className="h-full rounded-full"
        style={{ backgroundColor: color, width: `${Math.min(share || 0, 1) * 100}%` }}
      />
    </View>
  );
}
