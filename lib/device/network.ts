import NetInfo from '@react-native-community/netinfo';

/** Calls back when the phone gains or loses a network. Returns the way to stop. */
export function watchSignal(onChange: (connected: boolean) => void): () => void {
  // Left on, the library's own test would spend the student's data on an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
