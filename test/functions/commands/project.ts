import { DEV_PROJECT } from '@/dev/addresses';
import { db } from '@/test/support/admin';
import { npmRun } from '@/test/support/commands';

export const runOnProject = (script: string, ...args: string[]) =>
  npmRun(script, [...args, '--project', DEV_PROJECT]);

/** When each document was last written, so that even a write of the same values shows. */
export async function writeTimes(): Promise<Record<string, string>> {
  const collections = await Promise.all((await db.listCollections()).map((one) => one.get()));
  const documents = collections.flatMap(({ docs }) => docs);
  return Object.fromEntries(
    documents.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
  );
}

export async function readAll(collection: string) {
  return (await db.collection(collection).get()).docs.map((document) => document.data());
}
