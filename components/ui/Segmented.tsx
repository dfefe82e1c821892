import { Pressable, View } from 'react-native';

import type { Option } from './options';
import { Text } from './Text';

interface Props<T> {
  options: Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** Switches between a few views of one screen. */
export function Segmented<T extends string>({ options, value, onChange }: Props<T>) {
  return (
    <View role="tablist" className="flex-row rounded-card bg-muted-tint p-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-touch flex-1 items-center justify-center rounded-field border px-1 active:opacity-70 ${selected ? 'border-border bg-surface' : 'border-transparent'}`}
          >
            <Text strong={selected} tone={selected ? 'plain' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
