import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
}

/** A switch whose label is part of the target. */
export function Toggle({ label, on, onChange, disabled }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className="min-h-touch flex-row items-center gap-2.5 active:opacity-70"
    >
      <View
        className={`w-11 rounded-full p-[3px] ${on ? 'items-end bg-success' : 'items-start bg-fieldBorder'} ${disabled ? 'opacity-40' : ''}`}
      >
        <View className="h-5 w-5 rounded-full bg-surface" />
      </View>
      <Text strong tone={disabled ? 'muted' : 'plain'}>
        {label}
      </Text>
    </Pressable>
  );
}
