import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  InteractionManager,
  Platform,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';

import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { COLUMN } from '@/components/ui/ScrollBody';

const FRAME_MS = 16;

// With no deadline a web list draws more cards only when the browser is idle, which may be never.
if (Platform.OS === 'web') InteractionManager.setDeadline(FRAME_MS);

interface Props<T> extends FlatListProps<T> {
  /** What the student asked for. When it changes, the list goes back to its top. */
  request: object;
}

/** On a covered web screen every card measures nothing, which would cost the list its place. */
function Cell<T>({ children, onLayout }: CellRendererProps<T>) {
  return (
    <View
      className="pb-3"
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

/** A scroll that ends on a covered screen reports the top, and the list would come back blank. */
const renderWebScroll = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

/** A list that draws only the cards near the screen, however many there are. */
export function CardList<T>({ request, ...props }: Props<T>) {
  return (
    <FlatList
      // Only a new list draws its first cards at once; one that was empty waits for a timer.
      // One that was scrolled would draw all the cards around its old place before going back up.
      key={props.data?.length ? JSON.stringify(request) : 'empty'}
      CellRendererComponent={Cell}
      renderScrollComponent={Platform.select({ web: renderWebScroll })}
      initialNumToRender={7}
      windowSize={4}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh />}
      contentContainerClassName={`${COLUMN} pb-1`}
      {...props}
    />
  );
}
