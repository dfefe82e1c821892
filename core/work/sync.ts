import { asFailure, type Failure, isFinal } from '@/core/failure';
import { MINUTE, SECOND } from '@/core/time';

import { DELIVERY_PLANS, type DeliveryParts } from './deliveries';

const RETRY_DELAY = { first: 2 * SECOND, longest: 30 * SECOND };

/** A write can commit after a later one was read. */
const READ_OVERLAP = MINUTE;

interface SyncParts extends DeliveryParts {
  /** The server refused something for good, and it has left the outbox. */
  onRefused(exerciseId: string, failure: Failure): void;
}

export type Sync = ReturnType<typeof createSync>;

/** Keeps the outbox and the server in step: one request at a time, again later if need be. */
export function createSync(parts: SyncParts) {
  const { outbox, server, clock } = parts;
  let running: Promise<void> | undefined;
  let passWanted = false;
  let readWanted = false;
  let failed = false;
  let stopped = false;
  let firstId = '';
  let retryDelay = RETRY_DELAY.first;
  let cancelWakeUp = () => {};

  /** Ends the pass where every other request would fail too; else lets the others go. */
  function postpone(error: unknown): void {
    failed = true;
    const { kind } = asFailure(error);
    if (kind === 'unreachable' || kind === 'signed-out') throw error;
  }

  async function readChanges(): Promise<void> {
    const changed = await server.fetchAttempts(outbox.store.getState().readUntil - READ_OVERLAP);
    readWanted = false;
    const latest = Object.values(changed).reduce((at, { updatedAt }) => Math.max(at, updatedAt), 0);
    await outbox.learnAttempts(changed, latest);
  }

  async function deliver(exerciseId: string): Promise<void> {
    for (const plan of DELIVERY_PLANS) {
      const entry = outbox.store.getState().entries[exerciseId];
      if (!entry || stopped) return;
      for (const { send, clear } of plan(parts, exerciseId, entry)) {
        try {
          if ((await send()) !== 'later') outbox.change(exerciseId, clear);
        } catch (error) {
          const failure = asFailure(error);
          if (isFinal(failure)) {
            outbox.change(exerciseId, clear);
            parts.onRefused(exerciseId, failure);
          } else postpone(failure);
        }
      }
    }
  }

  async function pass(): Promise<void> {
    if (readWanted) await readChanges().catch(postpone);
    const ids = new Set([firstId, ...Object.keys(outbox.store.getState().entries)]);
    for (const id of ids) await deliver(id);
  }

  function planWakeUp(passStartedAt: number): void {
    const delays = Object.values(outbox.store.getState().askAgainAt)
      .filter((at) => at > passStartedAt)
      .map((at) => Math.max(0, at - clock.elapsed()));
    if (failed || readWanted) delays.push(retryDelay);
    retryDelay = failed ? Math.min(retryDelay * 2, RETRY_DELAY.longest) : RETRY_DELAY.first;
    cancelWakeUp();
    if (delays.length > 0 && !stopped) cancelWakeUp = clock.after(Math.min(...delays), send);
  }

  async function run(): Promise<void> {
    let startedAt: number;
    do {
      passWanted = failed = false;
      startedAt = clock.elapsed();
      await pass().catch(() => (failed = true));
    } while (passWanted && !failed && !stopped);
    running = undefined;
    if (outbox.store.getState().retrying !== failed) outbox.store.setState({ retrying: failed });
    planWakeUp(startedAt);
  }

  /** Resolves once all that waits has been tried, whatever came of it. */
  async function send(openExerciseId = firstId): Promise<void> {
    if (stopped) return;
    firstId = openExerciseId;
    passWanted = true;
    await (running ??= run());
  }

  return {
    send,

    /** Reads what other phones have changed, then sends. */
    refresh(): Promise<void> {
      readWanted = true;
      return send();
    },

    /** Tries the server until it answers: a phone out of data credit gives no other sign. */
    watchForReturn(): void {
      readWanted = true;
      if (!running) planWakeUp(clock.elapsed());
    },

    stop(): void {
      stopped = true;
      cancelWakeUp();
    },
  };
}
