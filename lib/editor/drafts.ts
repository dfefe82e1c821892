import { z } from 'zod';

import { randomId } from '@/lib/device/random-id';
import type { AccountStorage } from '@/lib/storage/account-storage';

import { type ContentKind, NEW } from './routes';

const valuesSchema = z.record(z.string(), z.unknown());
const startOf = (kind: ContentKind) => `editor:start:${kind}`;

/** Sets values that the next new form of this kind starts with. */
export function passOn({ kept }: AccountStorage, kind: ContentKind, values: object) {
  return kept.write(startOf(kind), values);
}

export type Drafts = Awaited<ReturnType<typeof openDrafts>>;

/**
 * What was typed about one piece of content and is not saved yet, by form. New content has its id
 * from the start and keeps it with its draft, so a save sent twice creates it once.
 */
export async function openDrafts({ kept }: AccountStorage, kind: ContentKind, routeId: string) {
  const unfinished = `editor:unfinished:${kind}`;
  const knownId = routeId === NEW ? await kept.read(unfinished, z.string()) : routeId;
  const id = knownId ?? randomId();
  const prefix = `editor:draft:${kind}:${id}:`;
  const [found, start = {}] = await Promise.all([
    kept.readAll(prefix, valuesSchema),
    kept.read(startOf(kind), valuesSchema),
  ]);
  let isNew = routeId === NEW;

  return {
    id,
    /** The server cannot have it yet. */
    isFresh: knownId === undefined,
    found,
    start,
    keep(form: string, values: object): void {
      if (isNew) void kept.write(unfinished, id);
      void kept.write(prefix + form, values);
    },
    forget: (form: string) => void kept.remove(prefix + form),
    /** It exists now, so the next new form is another. */
    markCreated(): void {
      if (isNew) void kept.remove(unfinished);
      isNew = false;
    },
  };
}
