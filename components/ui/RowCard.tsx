import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tile, type TileProps } from './Tile';

interface Props {
  tile: TileProps;
  title: string;
  detail: string;
  onPress(): void;
  /** Goes under the detail: a progress bar, badges. */
  children?: ReactNode;
}

export function RowCard({ tile, title, detail, onPress, children }: Props) {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <Tile {...tile} />
      <View className="flex-1 gap-1">
        <Text strong size="lead">
          {title}
        </Text>
        <Text size="caption" tone="muted">
          {detail}
        </Text>
        {children}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
