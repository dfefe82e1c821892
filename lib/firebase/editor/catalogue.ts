import { doc, runTransaction } from 'firebase/firestore/lite';
import type { z, ZodType } from 'zod';

import { type LESSON_FORM, type SUBJECT_FORM, versionOf } from '@/core/editor/catalogue-forms';
import { refusal } from '@/core/failure';
import { type Lesson, lessonSchema, type Subject, subjectSchema } from '@/core/schemas/lesson';
import { readLinked } from '@/lib/firebase/reads';
import type { Server } from '@/lib/firebase/server';

/** Writes the form's fields unless others were saved since it was read. Returns the new version. */
async function saveUnlessChanged(
  server: Server,
  schema: ZodType<Subject | Lesson>,
  collectionName: string,
  { baseVersion, ...fields }: { id: string; order: number; baseVersion: string },
): Promise<string> {
  const version = versionOf(fields);
  await server.firestore((db) =>
    runTransaction(
      db,
      async (transaction) => {
        const stored = await transaction.get(doc(db, collectionName, fields.id));
        const reference = stored.ref;
        if (!stored.exists())
          return transaction.set(reference, { ...fields, ownerUid: server.uid });
        const found = versionOf(schema.parse(stored.data()));
        if (found !== baseVersion && found !== version) throw refusal('newer-version');
        return transaction.update(reference, fields);
      },
      // Left alone, it would go on trying for nine seconds with no network.
      { maxAttempts: 2 },
    ),
  );
  return version;
}

export function fetchSubject(server: Server, id: string) {
  return readLinked(server, subjectSchema, 'subjects', id);
}

export function saveSubject(server: Server, input: z.output<typeof SUBJECT_FORM.rules>) {
  return saveUnlessChanged(server, subjectSchema, 'subjects', { ...input, id: input.name });
}

export function saveLesson(server: Server, id: string, input: z.output<typeof LESSON_FORM.rules>) {
  return saveUnlessChanged(server, lessonSchema, 'lessons', { ...input, id });
}
