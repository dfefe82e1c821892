import { db } from './admin';

export async function readCollection(name: string) {
  return (await db.collection(name).get()).docs.map((document) => document.data());
}

/** Every document of every collection, by its path: its fields, unless told what to take. */
export async function readDatabase(take = (document) => document.data()) {
  const collections = await Promise.all((await db.listCollections()).map((each) => each.get()));
  const documents = collections.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, take(document)]));
}
