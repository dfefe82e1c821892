import { Pressable } from 'react-native';

import type { Accent } from '@/constants/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Makes it a toggle, which takes this icon and accent when on. */
  toggle?: { on: boolean; icon: IconName; accent: Accent };
}

/** An icon over its label, for a row of actions. */
export function ActionButton({ icon, label, onPress, toggle }: Props) {
  const tone = toggle?.on ? toggle.accent : 'muted';
  return (
    <Pressable
      role={toggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={toggle?.on}
      onPress={() => onPress()}
      className="min-h-control flex-auto items-center justify-center gap-0.5 rounded-field active:bg-muted-tint"
    >
      <Icon name={toggle?.on ? toggle.icon : icon} size={24} tone={tone} />
      <Text size="caption" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}
