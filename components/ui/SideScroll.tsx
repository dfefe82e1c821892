import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A row that scrolls sideways, out to the edges of the column. */
export function SideScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-2.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
