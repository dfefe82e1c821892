import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';

interface Props {
  /** Read out. What is seen beside the box goes in the children. */
  label: string;
  checked: boolean;
  onPress(): void;
  disabled?: boolean;
  children?: ReactNode;
}

export function Checkbox({ label, checked, onPress, disabled, children }: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-touch min-w-touch flex-row items-center justify-center gap-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={checked ? 'brand' : 'muted'}
      />
      {children}
    </Pressable>
  );
}
