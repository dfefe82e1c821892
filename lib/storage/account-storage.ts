import type { ZodType } from 'zod';

import { watchOtherTabs } from '@/lib/device/other-tabs';

import type { BudgetedDisk } from './budgeted-disk';
import { decode, encode, KEY_PREFIX, keyOf, type Shelf } from './format';

export type AccountStorage = ReturnType<typeof storageOf>;

/** One account's part of the phone. Nothing of another account can be reached through it. */
export function storageOf(disk: BudgetedDisk, owner: string) {
  let erased = false;

  function open(shelf: Shelf) {
    const key = (name: string) => keyOf(owner, shelf, name);

    async function readMany<T>(names: string[], schema: ZodType<T>) {
      return (await disk.read(names.map(key))).map((text) => decode(schema, text));
    }

    async function writeMany(values: [name: string, value: unknown][]): Promise<void> {
      // A request still under way must not bring back what was erased.
      if (erased) return;
      const savedAt = Date.now();
      await disk.write(
        shelf,
        values.map(([name, value]) => [key(name), encode(value, savedAt)]),
      );
    }

    return {
      readMany,
      writeMany,
      read: async <T>(name: string, schema: ZodType<T>) => (await readMany([name], schema))[0],
      write: (name: string, value: unknown) => writeMany([[name, value]]),
      remove: (name: string) => disk.remove(key(name)),

      /** The entries whose names start so, by the rest of their names. */
      async readAll<T>(prefix: string, schema: ZodType<T>): Promise<Record<string, T>> {
        const rests = (await disk.keys(key(prefix))).map((each) => each.slice(key(prefix).length));
        const values = await readMany(
          rests.map((rest) => prefix + rest),
          schema,
        );
        return Object.fromEntries(
          values.flatMap((value, index) => (value === undefined ? [] : [[rests[index], value]])),
        );
      },

      /** Calls back when another tab changes an entry whose name starts so. Returns the way to stop. */
      watch<T>(prefix: string, schema: ZodType<T>, onChange: (rest: string, value?: T) => void) {
        return watchOtherTabs(async (changed) => {
          if (!changed.startsWith(key(prefix))) return;
          const rest = changed.slice(key(prefix).length);
          onChange(rest, (await readMany([prefix + rest], schema))[0]);
        });
      },
    };
  }

  return {
    copy: open('copy'),
    earned: open('earned'),
    kept: open('kept'),
    erase(): Promise<void> {
      erased = true;
      return disk.removeAll(`${KEY_PREFIX}${owner}:`);
    },
  };
}
