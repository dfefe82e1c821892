import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's system moves the focus of a keyboard by itself. */
export function useListKeys(_field: RefObject<View | null>, _open: boolean, _chosenAt: number) {}
