import { View } from 'react-native';

import { type Accent, accents } from '@/constants/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TileProps {
  accent: Accent;
  icon?: IconName;
  /** A number or an initial, in place of an icon. */
  text?: string;
}

/** The tinted square at the head of a row. */
export function Tile({ accent, icon, text }: TileProps) {
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-field"
      style={{ backgroundColor: accents[accent].tint }}
    >
      {icon ? (
        <Icon name={icon} size={24} tone={accent} />
      ) : (
        <Text strong size="lead" tone={accent} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      )}
    </View>
  );
}
