import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  plain: { box: 'border-border bg-surface', tone: 'plain' },
  active: { box: 'border-brand bg-brand-tint', tone: 'brand' },
  tinted: { box: 'border-brand-tint bg-brand-tint', tone: 'brand' },
  warning: { box: 'border-warning bg-warning-tint', tone: 'warning' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Makes it a checkbox, ticked and active when true. */
  checked?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Read out in place of the label. */
  spoken?: string;
  disabled?: boolean;
}

export function Chip({ label, onPress, variant = 'plain', checked, spoken, ...props }: Props) {
  const { box, tone } = VARIANTS[checked ? 'active' : variant];
  const icon = checked ? 'checkmark' : props.icon;
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={spoken ?? label}
      aria-checked={checked}
      disabled={props.disabled}
      onPress={() => onPress()}
      className={`min-h-touch min-w-touch shrink flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${box}`}
    >
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <Text strong tone={tone} className="shrink">
        {label}
      </Text>
      {props.trailingIcon && <Icon name={props.trailingIcon} size={16} tone={tone} />}
    </Pressable>
  );
}
