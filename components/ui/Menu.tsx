import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colorOf } from './tones';

interface Item {
  icon: IconName;
  label: string;
  onPress(): void;
  destructive?: boolean;
  busy?: boolean;
}

/** A card of rows, each leading somewhere. */
export function Menu({ items }: { items: Item[] }) {
  return (
    <View className="rounded-card border border-border bg-surface px-3.5">
      {items.map(({ icon, label, onPress, destructive, busy }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-busy={busy}
          onPress={() => onPress()}
          className={`min-h-control flex-row items-center gap-3 py-2 active:opacity-60 ${index > 0 ? 'border-t border-border' : ''}`}
        >
          <Icon name={icon} tone={destructive ? 'danger' : 'muted'} />
          <Text size="lead" tone={destructive ? 'danger' : 'plain'} className="flex-1">
            {label}
          </Text>
          {busy ? (
            <ActivityIndicator aria-hidden color={colorOf('muted')} />
          ) : (
            <Icon name="chevron-forward" size={18} tone="muted" />
          )}
        </Pressable>
      ))}
    </View>
  );
}
