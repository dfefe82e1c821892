import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { KEY_PREFIX, type Shelf, shelfOf } from './format';
import { createStock, type Entry, sizeOf } from './stock';

export type Disk = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Bytes for all accounts. The rest of 4 MB is for what is kept, which never waits for room. */
const BUDGET = 3_800_000;
/** Android cannot read back a value of 2 MB. */
const LARGEST_ENTRY = 1_900_000;
/** A full disk does not say what it lacks, so this much is freed, then twice as much, and so on. */
const FIRST_CLEARING = 50_000;

export type BudgetedDisk = ReturnType<typeof withBudget>;

/** The phone's storage, held to its budget. It never throws: a fault costs a stored copy. */
export function withBudget(disk: Disk) {
  const stock = createStock();
  const keptToWrite = new Map<string, string>();
  const toRemove = new Set<string>();
  let queue: Promise<unknown> | undefined;

  async function keys(prefix: string): Promise<string[]> {
    return (await disk.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix));
  }

  function read(wanted: string[]): Promise<(string | null)[]> {
    return disk.multiGet(wanted).then(
      (entries) => entries.map(([, text]) => text ?? null),
      // On Android, one unreadable value fails every `multiGet` of the same moment.
      () => Promise.all(wanted.map((key) => disk.getItem(key).catch(() => null))),
    );
  }

  async function discard(unwanted: string[]): Promise<void> {
    if (unwanted.length > 0) await disk.multiRemove(unwanted);
    stock.forget(unwanted);
  }

  async function takeStock(): Promise<void> {
    const all = await keys(KEY_PREFIX);
    const texts = await read(all);
    stock.note(all.map((key, index) => [key, texts[index] ?? '']));
    await discard(all.filter((key, index) => texts[index] === null && shelfOf(key) !== 'kept'));
  }

  async function inTurn(task: () => Promise<void>): Promise<void> {
    await (queue = (queue ?? takeStock()).then(task, task).catch(() => {}));
  }

  async function tryWrite(entries: Entry[]): Promise<boolean> {
    try {
      if (entries.length > 0) await disk.multiSet(entries);
      for (const [key, text] of entries) if (keptToWrite.get(key) === text) keptToWrite.delete(key);
      return true;
    } catch {
      return false;
    }
  }

  async function writeMakingRoom(entries: () => Entry[], upTo: Shelf): Promise<void> {
    for (let bytes = FIRST_CLEARING; !(await tryWrite(entries())); bytes *= 2) {
      const unwanted = stock.oldest(bytes, upTo).keys;
      if (unwanted.length === 0) return;
      await discard(unwanted);
    }
  }

  /** Goes at once, since the app may be about to be killed, with whatever was refused before. */
  async function writeKept(entries: Entry[]): Promise<void> {
    for (const [key, text] of entries) {
      keptToWrite.set(key, text);
      toRemove.delete(key);
    }
    const written = await tryWrite([...keptToWrite]);
    const settled = inTurn(async () => {
      await writeMakingRoom(() => [...keptToWrite], 'copy');
      await writeMakingRoom(() => [...keptToWrite], 'earned');
      stock.note(entries);
      await discard(stock.oldest(stock.bytesWith([]) - BUDGET, 'earned').keys);
    });
    if (!written) await settled;
  }

  function writeIfRoom(shelf: Shelf, wanted: Entry[]): Promise<void> {
    return inTurn(async () => {
      const entries = wanted.filter((entry) => sizeOf(entry) <= LARGEST_ENTRY);
      const room = stock.oldest(stock.bytesWith(entries) - BUDGET, shelf, entries);
      if (!room.enough) return;
      await discard(room.keys);
      await writeMakingRoom(() => entries, 'copy');
      // Even after a failure, since a browser may have stored some of them.
      stock.note(entries);
    });
  }

  return {
    keys,
    read,
    write: (shelf: Shelf, entries: Entry[]) =>
      shelf === 'kept' ? writeKept(entries) : writeIfRoom(shelf, entries),

    /** Waits for the writes under way, one of which may be what makes this entry needless. */
    remove(key: string): Promise<void> {
      keptToWrite.delete(key);
      toRemove.add(key);
      return inTurn(() => discard(toRemove.delete(key) ? [key] : []));
    },

    removeAll(prefix: string): Promise<void> {
      for (const key of keptToWrite.keys()) if (key.startsWith(prefix)) keptToWrite.delete(key);
      return inTurn(async () => discard(await keys(prefix)));
    },
  };
}
