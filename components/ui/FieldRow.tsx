import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Fields side by side, as many to a line as fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => field && <View className="grow basis-44">{field}</View>)}
    </View>
  );
}
