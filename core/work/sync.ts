import { asFailure, Failure, isFinal } from '@/core/failure';
import { MINUTE } from '@/core/time';

import { createRests, nextDelay } from './back-off';
import { type Delivery, DELIVERY_PLANS, type DeliveryParts } from './deliveries';

/** A write can commit after a later one was read. */
const READ_OVERLAP = MINUTE;
const READ = 'read';

type Service = 'firestore' | 'functions';

interface SyncParts extends DeliveryParts {
  /** The server refused something for good, and it has left the outbox. */
  onRefused(exerciseId: string, failure: Failure): void;
}

export type Sync = ReturnType<typeof createSync>;

/** Keeps the outbox and the server in step: one request at a time, again later if need be. */
export function createSync(parts: SyncParts) {
  const { outbox, server, clock } = parts;
  const rests = createRests(clock);
  /** In this run. Without Firestore nothing more is tried; without the functions, seconds go. */
  const unanswered = new Set<Service>();
  let running: Promise<void> | undefined;
  let idsToTry: string[] = [];
  let firstId = '';
  let readWanted = false;
  let stopped = false;
  let retryDelay = 0;
  let cancelWakeUp = () => {};

  async function tryIfDue(name: string, service: Service, request: () => Promise<void>) {
    if (stopped || unanswered.has('firestore') || unanswered.has(service)) return;
    if (rests.holds(name)) return;
    try {
      await request();
      rests.forget(name);
    } catch (error) {
      const failure = asFailure(error).kind;
      if (failure === 'unreachable' || failure === 'signed-out') unanswered.add(service);
      else rests.begin(name);
    }
  }

  async function readChanges(): Promise<void> {
    const changed = await server.fetchAttempts(outbox.store.getState().readUntil - READ_OVERLAP);
    readWanted = false;
    const latest = Object.values(changed).reduce((at, { updatedAt }) => Math.max(at, updatedAt), 0);
    await outbox.learnAttempts(changed, latest);
  }

  async function deliver(exerciseId: string, { send, clear }: Delivery): Promise<void> {
    const outcome = await send().catch(asFailure);
    // The account may have been opened again since, with a newer entry than this one.
    if (stopped || outcome === 'later') return;
    const failed = outcome instanceof Failure;
    if (failed && !isFinal(outcome)) throw outcome;
    outbox.change(exerciseId, clear);
    if (failed) parts.onRefused(exerciseId, outcome);
  }

  async function deliverEntry(exerciseId: string): Promise<void> {
    for (const [kind, plan] of Object.entries(DELIVERY_PLANS)) {
      const service = kind === 'seconds' ? 'firestore' : 'functions';
      await tryIfDue(`${kind} ${exerciseId}`, service, async () => {
        const entry = outbox.store.getState().entries[exerciseId];
        if (!entry) return;
        for (const delivery of plan(parts, exerciseId, entry)) await deliver(exerciseId, delivery);
      });
    }
  }

  function planWakeUp(runStartedAt: number): void {
    const delays = [...Object.values(outbox.store.getState().askAgainAt), ...rests.ends()]
      .filter((at) => at > runStartedAt)
      .map((at) => Math.max(0, at - clock.elapsed()));
    if (retryDelay > 0) delays.push(retryDelay);
    cancelWakeUp();
    if (delays.length > 0 && !stopped) cancelWakeUp = clock.after(Math.min(...delays), send);
  }

  async function run(): Promise<void> {
    const startedAt = clock.elapsed();
    unanswered.clear();
    do {
      if (readWanted) await tryIfDue(READ, 'firestore', readChanges);
      await deliverEntry(idsToTry.shift() ?? firstId);
    } while (idsToTry.length > 0 && !unanswered.has('firestore'));
    running = undefined;

    // The read also finds out whether the network is back.
    readWanted ||= unanswered.size > 0;
    const toRetry = unanswered.size > 0 || (readWanted && !rests.holds(READ));
    retryDelay = toRetry ? nextDelay(retryDelay, 'offline') : 0;
    const retrying = unanswered.size > 0 || rests.ends().length > 0;
    if (outbox.store.getState().retrying !== retrying) outbox.store.setState({ retrying });
    planWakeUp(startedAt);
  }

  /** Resolves once all that waits has been tried, whatever came of it. */
  async function send(openExerciseId = firstId): Promise<void> {
    if (stopped) return;
    firstId = openExerciseId;
    idsToTry = [...new Set([firstId, ...Object.keys(outbox.store.getState().entries)])];
    await (running ??= run());
  }

  return {
    send,

    /** Reads what other phones have changed, then sends, with no wait for what failed before. */
    refresh(): Promise<void> {
      readWanted = true;
      retryDelay = 0;
      rests.forgetAll();
      return send();
    },

    /** Tries the server until it answers: a phone out of data credit gives no other sign. */
    watchForReturn(): void {
      readWanted = true;
      if (running) return;
      retryDelay = nextDelay(retryDelay, 'offline');
      planWakeUp(clock.elapsed());
    },

    stop(): void {
      stopped = true;
      cancelWakeUp();
    },
  };
}
