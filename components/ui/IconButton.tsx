import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';

interface Props {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, onPress, tone, disabled, className = '' }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:bg-muted-tint ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Pressable>
  );
}
