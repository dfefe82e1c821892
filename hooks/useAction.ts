import { useEffect, useRef, useState } from 'react';

import { showFailure } from './show-failure';

/**
 * Something that a tap asks of the server. It runs once at a time, and a failure becomes a toast
 * whose « Réessayer » runs it again, with what the form holds by then.
 */
export function useAction<Args extends unknown[]>(act: (...args: Args) => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const latest = useRef({ act, running: false, onScreen: true, hideFailure: () => {} });
  useEffect(() => void (latest.current.act = act));
  // A retry must not outlive its screen, or it could run for the next student.
  useEffect(() => {
    const action = latest.current;
    action.onScreen = true;
    return () => {
      action.onScreen = false;
      action.hideFailure();
    };
  }, []);

  async function run(...args: Args): Promise<void> {
    const action = latest.current;
    if (action.running) return;
    action.running = true;
    action.hideFailure();
    setBusy(true);
    try {
      await action.act(...args);
    } catch (error) {
      action.hideFailure = showFailure(
        error,
        action.onScreen ? () => void run(...args) : undefined,
      );
    } finally {
      action.running = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
