import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { KEY_PREFIX, savedAtOf, type Shelf, shelfOf, SHELVES } from './format';

export type Disk = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;
type Entry = [key: string, text: string];

/** Bytes for all accounts. The rest of 4 MB is for what is kept, which never waits for room. */
const BUDGET = 3_800_000;
/** Android cannot read back a value of 2 MB. */
const LARGEST_ENTRY = 1_900_000;

const sizeOf = ([key, text]: Entry) => new TextEncoder().encode(key + text).length;
const rankOf = (shelf: Shelf) => SHELVES.indexOf(shelf);

export type BudgetedDisk = ReturnType<typeof withBudget>;

/** The phone's storage, held to its budget. It never throws: a fault costs a stored copy. */
export function withBudget(disk: Disk) {
  const stock = new Map<string, { size: number; savedAt: number; rank: number }>();
  const latestKept = new Map<string, string>();
  let queue: Promise<unknown> | undefined;

  async function keys(prefix: string): Promise<string[]> {
    return (await disk.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix));
  }

  async function read(wanted: string[]): Promise<(string | null)[]> {
    const texts = new Map(await disk.multiGet(wanted).catch(() => []));
    return wanted.map((key) => texts.get(key) ?? null);
  }

  function note(entries: Entry[]): void {
    for (const entry of entries) {
      const [key, text] = entry;
      stock.set(key, { size: sizeOf(entry), savedAt: savedAtOf(text), rank: rankOf(shelfOf(key)) });
    }
  }

  async function takeStock(): Promise<void> {
    const all = await keys(KEY_PREFIX);
    const texts = await read(all);
    note(all.map((key, index) => [key, texts[index] ?? '']));
  }

  async function inTurn(task: () => Promise<void>): Promise<void> {
    await (queue = (queue ?? takeStock()).then(task).catch(() => {}));
  }

  async function discard(unwanted: string[]): Promise<void> {
    if (unwanted.length > 0) await disk.multiRemove(unwanted);
    for (const key of unwanted) stock.delete(key);
  }

  /** Frees that many bytes from the shelves up to the one named, oldest first. */
  function free(bytes: number, upTo: Shelf): Promise<void> {
    if (bytes <= 0) return Promise.resolve();
    const candidates = [...stock]
      .filter(([, { rank }]) => rank <= rankOf(upTo))
      .sort(([, a], [, b]) => a.rank - b.rank || a.savedAt - b.savedAt);
    const unwanted: string[] = [];
    for (const [key, { size }] of candidates) {
      if (bytes <= 0) break;
      unwanted.push(key);
      bytes -= size;
    }
    return discard(unwanted);
  }

  function excessWith(entries: Entry[]): number {
    let total = 0;
    for (const { size } of stock.values()) total += size;
    for (const entry of entries) total += sizeOf(entry) - (stock.get(entry[0])?.size ?? 0);
    return total - BUDGET;
  }

  async function tryWrite(entries: Entry[]): Promise<boolean> {
    try {
      if (entries.length > 0) await disk.multiSet(entries);
      return true;
    } catch {
      return false;
    }
  }

  /** Goes to the disk at once, since the app may be about to be killed. */
  async function writeKept(entries: Entry[]): Promise<void> {
    for (const [key, text] of entries) latestKept.set(key, text);
    const current = () => entries.filter(([key, text]) => latestKept.get(key) === text);
    let written = await tryWrite(entries);
    const settled = inTurn(async () => {
      for (const shelf of ['copy', 'earned'] as const) {
        if (!written) written = await free(Infinity, shelf).then(() => tryWrite(current()));
      }
      note(current());
      await free(excessWith([]), 'earned');
    });
    if (!written) await settled;
  }

  function writeIfRoom(shelf: Shelf, wanted: Entry[]): Promise<void> {
    return inTurn(async () => {
      const entries = wanted.filter((entry) => sizeOf(entry) <= LARGEST_ENTRY);
      // Twice, since an entry about to be replaced may be among those that went.
      await free(excessWith(entries), shelf);
      await free(excessWith(entries), shelf);
      if (excessWith(entries) > 0) return;
      note(entries);
      if (await tryWrite(entries)) return;
      await free(Infinity, 'copy');
      if (await tryWrite(entries)) note(entries);
    });
  }

  return {
    keys,
    read,
    write: (shelf: Shelf, entries: Entry[]) =>
      shelf === 'kept' ? writeKept(entries) : writeIfRoom(shelf, entries),

    remove(unwanted: string[]): Promise<void> {
      for (const key of unwanted) latestKept.delete(key);
      return inTurn(() => discard(unwanted.filter((key) => !latestKept.has(key))));
    },

    /** Waits for the writes under way, so that none of them is left behind. */
    removeAll: (prefix: string) => inTurn(async () => discard(await keys(prefix))),
  };
}
