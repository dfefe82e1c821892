import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** The next step. */
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, hint, action }: Props) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-sheet bg-brand-tint">
        <Icon name={icon} size={30} tone="brand" />
      </View>
      <Text level={2} size="title" className="text-center">
        {title}
      </Text>
      {hint && (
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      )}
      {action && <Button variant="tinted" className="mt-3 min-w-56" {...action} />}
    </View>
  );
}
