import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import { outboxEntrySchema } from '@/core/work/outbox-entry';
import { type AccountStorage, storageOf } from '@/lib/storage/account-storage';
import { withBudget } from '@/lib/storage/budgeted-disk';
import { outboxStorageOf } from '@/lib/storage/work-storage';

import { createPhoneDisk } from './phone-disk';

export const text = z.string();
export const kilobytes = (count: number) => 'x'.repeat(count * 1_000);
export const entryOf = (milliseconds: number) =>
  outboxEntrySchema.parse({ deviceId: 'phone', milliseconds });

export async function saveWork(storage: AccountStorage, id: string, milliseconds: number) {
  await outboxStorageOf(storage).saveEntry(id, entryOf(milliseconds));
  await setImmediate();
}

/** A phone that Awa and Moussa share. Each write is a moment later than the last. */
export function sharedPhone() {
  let now = Date.UTC(2027, 0, 8);
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  const disk = createPhoneDisk();

  function launch() {
    disk.cutPower();
    const budgeted = withBudget(disk.mount());
    return { awa: storageOf(budgeted, 'awa'), moussa: storageOf(budgeted, 'moussa') };
  }

  const names = () => [...disk.values.keys()].map((key) => key.replace('leerna:v1:', '')).sort();
  return { disk, launch, names, ...launch() };
}

afterEach(() => jest.restoreAllMocks());
