import type { Disk } from '@/lib/storage/budgeted-disk';

/** AsyncStorage as Android has it: a batch is written or read whole, or not at all. */
export function createPhoneDisk(contents: Record<string, string> = {}) {
  const values = new Map(Object.entries(contents));
  const faults = { capacity: Infinity, unreadable: new Set<string>() };
  let powerCuts = 0;

  const bytesOf = (entries: Map<string, string>) =>
    [...entries].reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0);

  function read(key: string) {
    if (faults.unreadable.has(key)) throw new Error('Row too big to fit into CursorWindow');
    return values.get(key) ?? null;
  }

  function write(entries: readonly (readonly [string, string])[]) {
    const limited = faults.capacity < Infinity;
    if (limited && bytesOf(new Map([...values, ...entries])) > faults.capacity) {
      throw new Error('database or disk is full');
    }
    for (const [key, text] of entries) {
      values.set(key, text);
      faults.unreadable.delete(key);
    }
  }

  /** What one run of the app holds. After a power cut it does nothing and never answers. */
  function mount(): Disk {
    const run = powerCuts;
    const whileOn =
      <Input extends unknown[], Output>(operation: (...input: Input) => Output) =>
      async (...input: Input) =>
        run === powerCuts ? operation(...input) : new Promise<never>(() => {});
    return {
      getAllKeys: whileOn(() => [...values.keys()]),
      getItem: whileOn(read),
      multiGet: whileOn((keys) => keys.map((key): [string, string | null] => [key, read(key)])),
      multiSet: whileOn(write),
      multiRemove: whileOn((keys) => keys.forEach((key) => values.delete(key))),
    };
  }

  return { values, faults, mount, bytes: () => bytesOf(values), cutPower: () => powerCuts++ };
}
