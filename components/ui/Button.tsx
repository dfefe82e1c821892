import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colorOf } from './tones';

const VARIANTS = {
  primary: { box: 'min-h-control bg-brand px-3', tone: 'inverse', size: 'lead' },
  tinted: { box: 'min-h-control bg-brand-tint px-3', tone: 'brand', size: 'lead' },
  danger: { box: 'min-h-control bg-danger px-3', tone: 'inverse', size: 'lead' },
  link: { box: 'min-h-touch', tone: 'brand', size: 'body' },
  quiet: { box: 'min-h-touch', tone: 'muted', size: 'caption' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses, so that a double tap acts once. */
  busy?: boolean;
  disabled?: boolean;
  /** Makes it a toggle in that state. */
  checked?: boolean;
  className?: string;
}

export function Button({ label, onPress, variant = 'primary', icon, ...state }: Props) {
  const { busy, disabled, checked, className = '' } = state;
  const { box, tone, size } = VARIANTS[variant];
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card py-2 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colorOf(tone)} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text strong size={size} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
