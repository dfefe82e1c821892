import { RefreshControl, type RefreshControlProps } from 'react-native';

import { accents } from '@/constants/design';
import { useRefresh } from '@/hooks/useRefresh';

/** A scroll view's `refreshControl`. On Android the scroll view passes itself in as the children. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { busy, run } = useRefresh();
  const { color } = accents.brand;
  return (
    <RefreshControl
      {...props}
      refreshing={busy}
      onRefresh={run}
      colors={[color]}
      tintColor={color}
    />
  );
}
