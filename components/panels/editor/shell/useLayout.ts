import { useWindowDimensions } from 'react-native';

/** Widths from which the side bar, and then a second column, fit beside a form. */
const ROOM_FOR = { sideBar: 820, columns: 1140 };

export function useLayout() {
  const { width } = useWindowDimensions();
  return { sideBar: width >= ROOM_FOR.sideBar, columns: width >= ROOM_FOR.columns };
}
