import type { Firestore } from 'firebase-admin/firestore';

import type { Figure } from '@/scripts/content/catalogue';
import { type FileProblem, lineWithin } from '@/scripts/content/problems';
import type { Reading } from '@/scripts/content/read/read-catalogue';

import type { ImportRun } from './receipt';

/** Stores the figures that these texts show, ahead of the texts, so that none is ever missing. */
export async function saveFigures({ db, ownerUid }: ImportRun, figures: Figure[], texts: string[]) {
  const shown = figures.filter(({ id }) => texts.some((text) => text.includes(id)));
  await Promise.all(
    shown.map(({ id, dataUri }) => db.doc(`figures/${id}`).set({ dataUri, ownerUid })),
  );
}

/** Text copied from the console names figures by id, and only the database knows those. */
export async function findMissingFigures(db: Firestore, { catalogue, texts }: Reading) {
  const entries = [...catalogue.exercises, ...catalogue.handouts];
  const attached = new Set(entries.flatMap(({ figures }) => figures.map(({ id }) => id)));
  const problems: FileProblem[] = [];
  for (const passage of texts) {
    for (const { 1: id = '', index } of passage.text.matchAll(/\]\(\s*figure:([\w-]+)/g)) {
      if (attached.has(id) || (await db.doc(`figures/${id}`).get()).exists) continue;
      const message = `L’image « figure:${id} » n’existe pas dans ce projet.`;
      problems.push({ file: passage.file, line: lineWithin(passage, index), message });
    }
  }
  return problems;
}
