import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { Option } from './options';
import { Text } from './Text';

interface Props<T> {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

export function RadioList<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className="min-h-touch flex-row items-center gap-3 active:opacity-70"
          >
            <Icon
              name={checked ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              tone={checked ? 'brand' : 'muted'}
            />
            <Text size="lead" className="flex-1">
              {option.label}
            </Text>
            {option.detail && (
              <Text size="caption" tone="muted">
                {option.detail}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
