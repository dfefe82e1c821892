import { createStore } from 'zustand/vanilla';

import { MINUTE, SECOND } from '@/core/time';
import { watchSignal } from '@/lib/device/network';

/** What the latest requests say of the network. A phone can be "connected" and reach nothing. */
export const connection = createStore(() => ({ offline: false, slowRequests: 0 }));

const latestRequest = createStore(() => ({ answered: true }));
let functionsMissedAt = -Infinity;

/** Functions that keep failing while the rest answers say nothing of the network. */
export function noteOutcome(answered: boolean, { toFunctions = false } = {}): void {
  const knownDown = toFunctions && performance.now() - functionsMissedAt < 2 * MINUTE;
  if (toFunctions) functionsMissedAt = answered ? -Infinity : performance.now();
  if (answered || !knownDown) connection.setState({ offline: !answered });
  latestRequest.setState({ answered });
}

/** Calls back when the phone gets a network again. Returns the way to stop. */
export function watchNetwork(onConnected: () => void): () => void {
  return watchSignal((connected) => {
    if (!connected) noteOutcome(false);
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

  function tellReturn(): void {
    recentReturns.push(performance.now());
    timer = undefined;
    onBack();
  }

  const unsubscribe = latestRequest.subscribe((now, before) => {
    if (now.answered === before.answered) return;
    if (!now.answered) return onLost();
    recentReturns = recentReturns.filter((at) => performance.now() - at < 5 * MINUTE);
    timer ??= setTimeout(tellReturn, Math.min(recentReturns.length ** 2, 30) * SECOND);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
