import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Presence {
  active: boolean;
  covered: boolean;
  /** What covers the screen is a part of it. */
  excused: boolean;
}

const isActive = (status: string | null) => status !== 'background' && status !== 'inactive';
const isInFront = ({ active, covered, excused }: Presence) => active && (!covered || excused);

const presence = createStore<Presence>(() => ({
  active: isActive(AppState.currentState),
  covered: false,
  excused: false,
}));

AppState.addEventListener('change', (status) => presence.setState({ active: isActive(status) }));

// Android's notification shade leaves the app "active". The other platforms lack these events.
if (Platform.OS === 'android') {
  AppState.addEventListener('blur', () => presence.setState({ covered: true }));
  AppState.addEventListener('focus', () => presence.setState({ covered: false }));
}

/** For a modal that is part of the work, which Android reports as it does the shade. Returns its end. */
export function countAsInFront(): () => void {
  presence.setState({ excused: true });
  return () => presence.setState({ excused: false });
}

/** Calls back now, then inside each event: Android stops timers once the app is in the background. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  onChange(isInFront(presence.getState()));
  return presence.subscribe((now, before) => {
    if (isInFront(now) !== isInFront(before)) onChange(isInFront(now));
  });
}

/** Calls back when the student comes back from another app or the lock screen. */
export function watchReturns(onReturn: () => void): () => void {
  return presence.subscribe((now, before) => {
    if (now.active && !before.active) onReturn();
  });
}
