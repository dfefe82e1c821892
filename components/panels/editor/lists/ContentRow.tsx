import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/components/panels/editor/shell/useLayout';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile, type TileProps } from '@/components/ui/Tile';

import { StateBadges, type StateProps } from './StateBadges';

interface Props extends StateProps {
  tile: TileProps;
  title: string;
  detail: string;
  route: string;
  /** Takes the tile's place, as a target of its own. */
  checkbox?: ReactNode;
  error?: string;
  /** Under the row, in the same card. */
  children?: ReactNode;
}

export function ContentRow(props: Props) {
  const { tile, title, detail, route, checkbox, error, children, ...state } = props;
  const { columns } = useLayout();
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="flex-row">
        {checkbox && <View className="ml-3 w-12 flex-row justify-center">{checkbox}</View>}
        <Pressable
          role="button"
          onPress={() => router.navigate(route)}
          className="flex-1 flex-row items-center gap-3 p-3 active:bg-muted-tint web:-outline-offset-4"
        >
          {!checkbox && <Tile {...tile} />}
          <View className={`flex-1 gap-x-3 gap-y-1 ${columns ? 'flex-row items-center' : ''}`}>
            <View className="shrink grow gap-0.5">
              <Text strong size="lead">
                {title}
              </Text>
              <Text size="caption" tone="muted">
                {detail}
              </Text>
              {error && (
                <Text size="caption" tone="danger">
                  {error}
                </Text>
              )}
            </View>
            <View className="flex-row flex-wrap gap-1.5">
              <StateBadges {...state} />
            </View>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Pressable>
      </View>
      {children}
    </View>
  );
}
