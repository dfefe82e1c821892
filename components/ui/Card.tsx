import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Makes the whole card a button, named by what it holds. */
  onPress?(): void;
  className?: string;
}

export function Card({ children, onPress, className = '' }: Props) {
  const box = `rounded-card border border-border bg-surface p-3.5 ${className}`;
  if (!onPress) return <View className={box}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${box} active:bg-muted-tint`}>
      {children}
    </Pressable>
  );
}
