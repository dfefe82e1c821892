import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/constants/design';

import { COLUMN } from './ScrollBody';

interface Props {
  children: ReactNode;
  /** On the page's own ground, as under a form, in place of a raised white bar. */
  flat?: boolean;
}

/** Holds a screen's main action, clear of the home bar. */
export function BottomBar({ children, flat }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={`${COLUMN} gap-2 rounded-t-sheet pt-3.5 ${flat ? 'bg-background' : 'bg-surface'}`}
      style={{ paddingBottom: bottom + 12, boxShadow: flat ? undefined : shadows.bar }}
    >
      {children}
    </View>
  );
}
