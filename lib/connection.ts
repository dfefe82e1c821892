import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { MINUTE, SECOND } from '@/core/time';

/** What the latest requests say of the network. A phone can be "connected" and reach nothing. */
export const connection = createStore(() => ({ offline: false, slowRequests: 0 }));

/** Calls back when the phone gets a network again. Returns the way to stop. */
export function watchNetwork(onConnected: () => void): () => void {
  // Left on, the library's own test would spend the student's data on an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) connection.setState({ offline: true });
    else if (connection.getState().offline) onConnected();
  });
}

/**
 * Calls back when the server stops answering and when it answers again. Where only some requests
 * get through, each catching up would cause the next, so repeated returns are told ever later.
 */
export function watchServer({ onLost, onBack }: { onLost(): void; onBack(): void }): () => void {
  let recentReturns: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = connection.subscribe((now, before) => {
    if (now.offline === before.offline) return;
    clearTimeout(timer);
    if (now.offline) return onLost();
    recentReturns = recentReturns.filter((at) => performance.now() - at < 5 * MINUTE);
    timer = setTimeout(() => onBack(), Math.min(recentReturns.length ** 2, 30) * SECOND);
    recentReturns.push(performance.now());
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
