import { useEffect, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { COLUMN } from '@/components/ui/ScrollBody';

interface Props<T> extends FlatListProps<T> {
  /** What the student asked for. When it changes, the list goes back to its top. */
  request: object;
}

/** A list that draws only the cards near the screen, however many there are. */
export function CardList<T>({ request, ...props }: Props<T>) {
  const list = useRef<FlatList<T>>(null);
  const requestKey = JSON.stringify(request);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [requestKey]);

  return (
    <FlatList
      ref={list}
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh />}
      contentContainerClassName={`${COLUMN} pb-1`}
      {...props}
    />
  );
}
