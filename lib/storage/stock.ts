import { savedAtOf, type Shelf, shelfOf, SHELVES } from './format';

export type Entry = [key: string, text: string];

export const sizeOf = ([key, text]: Entry) => new TextEncoder().encode(key + text).length;
const rankOf = (shelf: Shelf) => SHELVES.indexOf(shelf);

/** What the disk holds, by size and age. */
export function createStock() {
  const items = new Map<string, { size: number; savedAt: number; rank: number }>();

  return {
    note(entries: Entry[]): void {
      for (const [key, text] of entries) {
        const rank = rankOf(shelfOf(key));
        items.set(key, { size: sizeOf([key, text]), savedAt: savedAtOf(text), rank });
      }
    },

    forget: (keys: string[]) => keys.forEach((key) => items.delete(key)),

    /** The bytes in all, once these are written. */
    bytesWith(entries: Entry[]): number {
      let total = 0;
      for (const { size } of items.values()) total += size;
      for (const entry of entries) total += sizeOf(entry) - (items.get(entry[0])?.size ?? 0);
      return total;
    },

    /** What to remove to free that many bytes from the shelves up to the one named. */
    oldest(bytes: number, upTo: Shelf, spared: Entry[] = []): { keys: string[]; enough: boolean } {
      const keys: string[] = [];
      if (bytes <= 0) return { keys, enough: true };
      const sparedKeys = new Map(spared);
      const candidates = [...items]
        .filter(([key, { rank }]) => rank <= rankOf(upTo) && !sparedKeys.has(key))
        .sort(([, a], [, b]) => a.rank - b.rank || a.savedAt - b.savedAt);
      for (const [key, { size }] of candidates) {
        if (bytes <= 0) break;
        keys.push(key);
        bytes -= size;
      }
      return { keys, enough: bytes <= 0 };
    },
  };
}
