import type { Clock } from '@/core/work/clock';
import { createOutbox } from '@/core/work/outbox';
import { progressOf } from '@/core/work/progress';
import { createSync } from '@/core/work/sync';
import { startTimer } from '@/core/work/timer';
import { storageOf } from '@/lib/storage/account-storage';
import { withBudget } from '@/lib/storage/budgeted-disk';
import { outboxStorageOf, restoreWork } from '@/lib/storage/work-storage';
import { createPhoneDisk } from '@/test/unit/storage/phone-disk';

import { createModelServer, type ModelServer, UNLOCK_SECONDS } from './model-server';
import { createLine } from './simulated-line';
import { type SimulatedTime, simulateTime } from './simulated-time';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The real timer, outbox, sync and storage, used as the exercise screen uses them. */
async function createPhone(server: ModelServer, time: SimulatedTime, newId: () => string) {
  const disk = createPhoneDisk();
  const line = createLine(server, time);
  const told = { solutions: [] as string[], outdated: [] as string[], refused: [] as string[] };
  let dateError = 0;
  let openId: string | undefined;
  let stopTimer = () => {};

  async function launch() {
    const life = { killed: false };
    const clock: Clock = {
      now: () => time.now() + dateError,
      elapsed: time.elapsed,
      after: (delay, run) => time.after(delay, () => life.killed || run()),
    };
    const storage = storageOf(withBudget(disk.mount()), 'awa');
    const restored = await restoreWork(storage);
    const outbox = createOutbox({ restored, storage: outboxStorageOf(storage), clock, newId });
    const sync = createSync({
      outbox,
      clock,
      server: line.connect(clock),
      onCounts() {},
      onSolution: async (id) => void told.solutions.push(id),
      onOutdated: (id) => told.outdated.push(id),
      onRefused: (id, { kind }) => told.refused.push(`${kind} ${id}`),
    });
    void sync.refresh();
    return { life, clock, outbox, sync };
  }

  let app = await launch();
  const progress = (id: string) => progressOf(app.outbox.store.getState(), id);

  function leave() {
    stopTimer();
    openId = undefined;
  }

  function open(exerciseId: string) {
    leave();
    openId = exerciseId;
    app.outbox.recordView(exerciseId);
    if (!progress(exerciseId).unlocked) {
      app.outbox.wantSolution(exerciseId, UNLOCK_SECONDS);
      stopTimer = startTimer({ ...app, exerciseId, unlockSeconds: UNLOCK_SECONDS, onTick() {} });
    }
    void app.sync.send(exerciseId);
  }

  return {
    ...{ disk, line, told, progress, open, leave },
    app: () => app,
    openId: () => openId,
    moveDate: (milliseconds: number) => (dateError += milliseconds),

    async work(id: string, milliseconds: number) {
      open(id);
      await time.pass(milliseconds);
      leave();
    },

    mark(id: string, name: 'liked' | 'done', value: boolean) {
      app.outbox.setMark(id, name, value);
      void app.sync.send(id);
    },

    async killAndRelaunch() {
      app.life.killed = true;
      disk.cutPower();
      openId = undefined;
      stopTimer = () => {};
      app = await launch();
    },
  };
}

/** One student's two phones and their server. */
export async function simulate() {
  const time = simulateTime();
  const server = createModelServer(time);
  let ids = 0;
  const newPhone = () => createPhone(server, time, () => `id${++ids}`);
  const phones = [await newPhone(), await newPhone()];
  await time.pass(1_000);
  for (const { line } of phones) line.requests.length = 0;
  return { time, server, phones, phone: phones[0] };
}
