import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

const isActive = (status: string | null) => status !== 'background' && status !== 'inactive';

const presence = createStore(() => ({ active: isActive(AppState.currentState), covered: false }));

AppState.addEventListener('change', (status) => presence.setState({ active: isActive(status) }));

// Android's notification shade leaves the app "active". The other platforms lack these events.
if (Platform.OS === 'android') {
  AppState.addEventListener('blur', () => presence.setState({ covered: true }));
  AppState.addEventListener('focus', () => presence.setState({ covered: false }));
}

/** Calls back now, then inside each event: Android stops timers once the app is in the background. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const tell = ({ active, covered }: { active: boolean; covered: boolean }) =>
    onChange(active && !covered);
  tell(presence.getState());
  return presence.subscribe(tell);
}

/** Calls back when the student comes back from another app or the lock screen. */
export function watchReturns(onReturn: () => void): () => void {
  return presence.subscribe((now, before) => {
    if (now.active && !before.active) onReturn();
  });
}
