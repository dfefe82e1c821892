import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The student's pages keep to one centred column, however wide the screen. */
export const COLUMN = 'w-full max-w-column self-center px-4';

export function ScrollBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      // A page of text alone can then be scrolled from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${COLUMN} grow gap-3 pb-4`}
      {...props}
    />
  );
}
