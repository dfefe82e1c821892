import { View } from 'react-native';

interface Props {
  /** Read out while waiting. */
  label: string;
  /** The height of what each block stands for, so that nothing jumps. */
  height: number;
  count?: number;
}

export function Skeleton({ label, height, count = 1 }: Props) {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className="gap-3 overflow-hidden rounded-card border border-border bg-surface p-4"
          style={{ height }}
        >
          <View className="h-4 w-2/3 rounded-full bg-muted-tint" />
          <View className="h-3 w-2/5 rounded-full bg-muted-tint" />
        </View>
      ))}
    </View>
  );
}
