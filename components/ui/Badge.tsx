import { View } from 'react-native';

import { type Accent, accents } from '@/constants/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  accent?: Accent;
  icon?: IconName;
  /** Read out in place of a label that needs its icon to make sense. */
  spoken?: string;
}

export function Badge({ label, accent = 'muted', icon, spoken }: Props) {
  return (
    <View
      {...(spoken && { accessible: true, role: 'img', 'aria-label': spoken })}
      className="shrink flex-row items-center gap-1 rounded-full px-2 py-1"
      style={{ backgroundColor: accents[accent].tint }}
    >
      {icon && <Icon name={icon} size={14} tone={accent} />}
      <Text strong size="caption" tone={accent} className="shrink">
        {label}
      </Text>
    </View>
  );
}
