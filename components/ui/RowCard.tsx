import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tile, type TileProps } from './Tile';

interface Props {
  tile?: TileProps;
  title: string;
  detail: string;
  /** Goes under the detail: a progress bar, badges. */
  children?: ReactNode;
  /** Goes before the chevron. */
  trailing?: ReactNode;
}

/** What a row shows, for a parent that lays it out in a line. */
export function RowContent({ tile, title, detail, children, trailing }: Props) {
  return (
    <>
      {tile && <Tile {...tile} />}
      <View className="flex-1 gap-1">
        <Text strong size="lead">
          {title}
        </Text>
        <Text size="caption" tone="muted">
          {detail}
        </Text>
        {children}
      </View>
      {trailing}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </>
  );
}

export function RowCard({ onPress, ...content }: Props & { onPress(): void }) {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <RowContent {...content} />
    </Card>
  );
}
