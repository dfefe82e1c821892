// Answers Firebase's phone builds at `fetch`, so that the tests own the clock. It checks nothing:
// whether the real server accepts these requests is for the browser tests to show.
import { AWA, DOCUMENTS } from './documents';

export const server = { silent: false, requests: [] as { url: string; body: string }[] };

export const bodiesSentTo = (address: RegExp) =>
  server.requests.filter(({ url }) => address.test(url)).map(({ body }) => body);

function encode(value) {
  if (value === null) return { nullValue: null };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encode) } };
  return { [`${typeof value === 'number' ? 'integer' : typeof value}Value`]: value };
}

const stored = (name: string, document: object) => ({
  name,
  fields: Object.fromEntries(Object.entries(document).map(([key, value]) => [key, encode(value)])),
  updateTime: new Date().toISOString(),
});

function read(name: string) {
  const [collection, id] = name.split('/').slice(-2);
  const document = DOCUMENTS[collection]?.find((each) => each.id === id);
  return document
    ? { found: stored(name, document) }
    : { missing: name, readTime: new Date().toISOString() };
}

function list(url: string, collection: string) {
  const [root] = /projects.*documents/.exec(url);
  return (DOCUMENTS[collection] ?? []).map((each) => ({
    document: stored(`${root}/${collection}/${each.id}`, each),
  }));
}

const idToken = `e30.${btoa(JSON.stringify({ sub: AWA.uid }))}.`;
const counts = { viewCount: 1, completedCount: 0, likeCount: 0, shareCount: 0 };

function answer(url: string, body: string) {
  if (url.includes(':signInWithPassword'))
    return { localId: AWA.uid, idToken, refreshToken: 'refresh', expiresIn: '3600' };
  if (url.includes(':lookup')) return { users: [{ localId: AWA.uid, email: AWA.email }] };
  if (url.includes(':batchGet')) return JSON.parse(body).documents.map(read);
  if (url.includes(':runQuery'))
    return list(url, JSON.parse(body).structuredQuery.from[0].collectionId);
  if (url.endsWith('searchExercises'))
    return { result: { hits: [], total: 0, hasMore: false, tallies: [] } };
  if (url.endsWith('unlockSolution')) {
    const solution = { text: 'On trouve $2x$.', status: 'verified', version: 1 };
    return { result: { state: 'unlocked', solution, attempt: { unlockedAt: 1, updatedAt: 1 } } };
  }
  return { result: { attempt: {}, counts } };
}

export async function serve(url: string, { body = '' }) {
  server.requests.push({ url, body });
  if (server.silent) await new Promise(() => {});
  const json = async () => answer(url, body);
  return { ok: true, status: 200, headers: new Headers(), json };
}
