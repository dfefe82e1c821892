import { z } from 'zod';

import { randomId } from '@/lib/device/random-id';
import type { AccountStorage } from '@/lib/storage/account-storage';

import { claimDraft } from './claim-draft';
import { type ContentKind, NEW } from './routes';

const valuesSchema = z.record(z.string(), z.unknown());
const startOf = (kind: ContentKind) => `editor:start:${kind}`;
const draftsOf = (kind: ContentKind, id: string) => `editor:draft:${kind}:${id}:`;
/** Followed by the id of content that was never saved, and holds when it was last typed in. */
const unfinishedOf = (kind: ContentKind) => `editor:unfinished:${kind}:`;

/** Sets values that the next new form of this kind starts with. */
export function passOn({ kept }: AccountStorage, kind: ContentKind, values: object) {
  return kept.write(startOf(kind), values);
}

export type Drafts = Awaited<ReturnType<typeof openDrafts>>;

/** The new content last typed in, leaving out what another tab is writing. */
async function findUnfinished({ kept }: AccountStorage, kind: ContentKind) {
  const typedAt = await kept.readAll(unfinishedOf(kind), z.number());
  for (const [id] of Object.entries(typedAt).sort(([, a], [, b]) => b - a)) {
    if (!(await claimDraft(id))) continue;
    if (Object.keys(await kept.readAll(draftsOf(kind, id), valuesSchema)).length > 0) return id;
    void kept.remove(unfinishedOf(kind) + id);
  }
  return undefined;
}

/**
 * What was typed about one piece of content and is not saved yet, by form. New content has its id
 * from the start and keeps it with its draft, so a save sent twice creates it once.
 */
export async function openDrafts(storage: AccountStorage, kind: ContentKind, routeId: string) {
  const { kept } = storage;
  let isNew = routeId === NEW;
  const knownId = isNew ? await findUnfinished(storage, kind) : routeId;
  const id = knownId ?? randomId();
  const [prefix, unfinished] = [draftsOf(kind, id), unfinishedOf(kind) + id];
  const [found, start = {}] = await Promise.all([
    kept.readAll(prefix, valuesSchema),
    kept.read(startOf(kind), valuesSchema),
    isNew && claimDraft(id),
  ]);

  return {
    id,
    /** The server cannot have it yet. */
    isFresh: knownId === undefined,
    found,
    start,
    keep(form: string, values: object): void {
      if (isNew) void kept.write(unfinished, Date.now());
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
