import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { accents, colors } from '@/constants/design';

/** A timer about to open. */
export function Mark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={accents.brand.color} />
        <Path
          d="M32 16a16 16 0 1 0 16 16"
          fill="none"
          stroke={colors.surface}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={43.3} cy={20.7} r={4.5} fill={colors.spark} />
      </Svg>
    </View>
  );
}
