import { useWindowDimensions } from 'react-native';

/** Widths from which the side bar, a second column, and a large title as well, fit with a form. */
const ROOM_FOR = { sideBar: 820, columns: 1140, largeTitle: 1260 };

export function useLayout() {
  const { width } = useWindowDimensions();
  return {
    sideBar: width >= ROOM_FOR.sideBar,
    columns: width >= ROOM_FOR.columns,
    largeTitle: width >= ROOM_FOR.largeTitle,
  };
}
