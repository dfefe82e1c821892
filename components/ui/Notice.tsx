import { View } from 'react-native';

import { type Accent, accents } from '@/constants/design';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  accent?: Accent;
  action?: { label: string; onPress(): void };
}

/** A tinted line within a page, for as long as what it says holds. */
export function Notice({ icon, text, accent = 'warning', action }: Props) {
  return (
    <View
      role="status"
      className="min-h-touch flex-row items-center gap-2 rounded-field px-3"
      style={{ backgroundColor: accents[accent].tint }}
    >
      <Icon name={icon} size={18} tone={accent} />
      <Text size="caption" tone={accent} className="flex-1 py-2">
        {text}
      </Text>
      {action && <Button variant="link" className="max-w-[60%]" {...action} />}
    </View>
  );
}
