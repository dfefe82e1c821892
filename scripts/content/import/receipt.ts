import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { type Kind, skip, type Step } from './outcome';

/** `imports/{kind}_{id}`: a document as the import last left it. No client can read or write it. */
export const receiptSchema = z.object({
  digest: z.string(),
  /** The version of an unpublished document that the console has never saved, else null. */
  publishableVersion: z.int().nullable().default(null),
});
export type Receipt = z.infer<typeof receiptSchema>;

export type ImportRun = { db: Firestore; ownerUid: string; publish: boolean };

export function receiptOf(db: Firestore, kind: Kind, id: string) {
  return db.doc(`imports/${kind}_${id}`);
}

/** Keys are sorted, as Firestore returns them in any order. */
export function digestOf(fields: object): string {
  const json = JSON.stringify(fields, (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
  return createHash('sha256').update(json).digest('hex');
}

type Owned = Record<string, unknown> & { ownerUid: string | null };

const NOT_THEIRS = 'not this owner’s: see content:transfer';

/** A file may replace only what an import wrote, so its fields are compared three ways. */
export function planText(
  ownerUid: string,
  fields: object,
  stored: Owned | null,
  receipt: Receipt | null,
): Step {
  if (!stored) return receipt ? skip('deleted in the console') : { result: 'created' };
  const storedFields = Object.keys(fields).map((name) => [name, stored[name]]);
  const storedDigest = digestOf(Object.fromEntries(storedFields));
  if (storedDigest === digestOf(fields)) return { result: 'unchanged' };
  if (stored.ownerUid !== ownerUid) return skip(NOT_THEIRS);
  return storedDigest === receipt?.digest ? { result: 'changed' } : skip('edited in the console');
}

/** The import never withdraws, and never publishes what an editor has saved unpublished. */
export function planPublication(
  { ownerUid, publish }: Omit<ImportRun, 'db'>,
  fields: object,
  stored: (Owned & { published: boolean; version: number }) | null,
  receipt: Receipt | null,
) {
  const text = planText(ownerUid, fields, stored, receipt);
  // A first version with no receipt comes from an import that was cut short.
  const publishable = !stored || stored.version === (receipt ? receipt.publishableVersion : 1);
  const published = Boolean(stored?.published) || (publish && publishable);

  function step(): Step {
    if (!stored || stored.published || !publish || text.result === 'skipped') return text;
    if (stored.ownerUid !== ownerUid) return skip(NOT_THEIRS);
    if (publishable) return { result: 'changed', note: 'published' };
    const note = 'left unpublished, as in the console';
    return text.result === 'changed' ? { ...text, note } : skip(note);
  }
  const receiptAt = (version: number): Receipt => ({
    digest: digestOf(fields),
    publishableVersion: publishable && !published ? version : null,
  });
  return { step: step(), published, receiptAt };
}
