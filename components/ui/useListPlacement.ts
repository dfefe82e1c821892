import { useRef, useState } from 'react';
import { StatusBar, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** About three rows. */
const LEAST_HEIGHT = 170;

/** Puts a dropdown's list against its field, on a side that has room, clear of the system's bars. */
export function useListPlacement() {
  const field = useRef<View>(null);
  const [side, setSide] = useState<'top' | 'bottom'>('bottom');
  const insets = useSafeAreaInsets();
  const floor = useWindowDimensions().height - insets.bottom;

  const chooseSide = () =>
    field.current?.measureInWindow((_x, y, _width, height) =>
      setSide(floor - y - height < LEAST_HEIGHT ? 'top' : 'bottom'),
    );

  // The library adds Android's status bar to a position that, edge to edge, already includes it.
  const excess = StatusBar.currentHeight ?? 0;
  const margin =
    side === 'top' ? { marginTop: insets.top + excess } : { marginBottom: insets.bottom };
  return { field, chooseSide, side, offsets: { top: -excess, ...margin } };
}
