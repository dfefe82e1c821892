import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/components/panels/editor/shell/useLayout';
import { RowContent } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import type { TileProps } from '@/components/ui/Tile';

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
  const badges = <StateBadges {...state} />;
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="flex-row">
        {checkbox && <View className="ml-3 w-12 flex-row justify-center">{checkbox}</View>}
        <Pressable
          role="button"
          onPress={() => router.navigate(route)}
          className="flex-1 flex-row items-center gap-3 p-3 active:bg-muted-tint web:-outline-offset-4"
        >
          <RowContent
            {...{ title, detail }}
            tile={checkbox ? undefined : tile}
            trailing={columns && badges}
          >
            {error && (
              <Text size="caption" tone="danger">
                {error}
              </Text>
            )}
            {!columns && badges}
          </RowContent>
        </Pressable>
      </View>
      {children}
    </View>
  );
}
