import { createContext, use } from 'react';
import { type LayoutChangeEvent, Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { Option } from './options';
import { Text } from './Text';

export const OptionChoice = createContext<{ chosen?: unknown; choose?(value: unknown): void }>({});

interface Props {
  item: Option<unknown>;
  onLayout?(event: LayoutChangeEvent): void;
}

/** One row of an open `Select`. */
export function SelectOption({ item, onLayout }: Props) {
  const { chosen, choose } = use(OptionChoice);
  const isChosen = item.value === chosen;
  return (
    <Pressable
      role="menuitem"
      onLayout={onLayout}
      onPress={() => choose?.(item.value)}
      className={`min-h-12 flex-row items-center gap-2 px-3.5 py-2 active:bg-muted-tint web:-outline-offset-4 ${isChosen ? 'bg-brand-tint' : ''}`}
    >
      <View className="flex-1">
        <Text size="lead" tone={isChosen ? 'brand' : 'plain'}>
          {item.label}
        </Text>
        {item.detail && (
          <Text size="caption" tone="muted">
            {item.detail}
          </Text>
        )}
      </View>
      {isChosen && <Icon name="checkmark" size={20} tone="brand" />}
    </Pressable>
  );
}
