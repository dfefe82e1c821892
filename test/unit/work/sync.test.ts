import { HOUR, MINUTE, SECOND } from '@/core/time';
import { hasUnsentWork } from '@/core/work/progress';

import { type Phone, simulate } from './simulated-phone';

const stateOf = (phone: Phone) => phone.app().outbox.store.getState();
const isCall = (request: string) => !/^(seconds|attempts)/.test(request);

test.each([
  [0, 1],
  [1, 0],
])('a minute on each of two phones makes two, synced as %i then %i, twice', async (...order) => {
  const { time, server, phones } = await simulate();
  for (const phone of phones) {
    phone.line.fateOf = () => 'cut';
    await phone.work('tangente', MINUTE);
  }
  for (const index of [...order, ...order]) {
    phones[index].line.fateOf = () => 'repeated';
    await phones[index].killAndRelaunch();
    await time.pass(MINUTE);
  }
  expect(server.secondsOf('tangente')).toBe(120);
  expect(phones.map(({ told }) => told.solutions)).toEqual([['tangente'], ['tangente']]);
});

test('time earned offline unlocks by itself, the open exercise first', async () => {
  const { time, phone } = await simulate();
  phone.line.fateOf = () => 'cut';
  for (const id of ['tangente', 'pendule', 'dosage']) await phone.work(id, 2 * MINUTE);
  phone.open('pendule');
  await time.pass(SECOND);

  phone.line.fateOf = () => 'answered';
  await time.pass(35 * SECOND);
  expect(phone.told.solutions).toEqual(['pendule', 'tangente', 'dosage']);
  expect([...phone.disk.values.keys()]).toEqual(['leerna:v1:awa:earned:attempts']);
});

test('an exercise opened while a backlog is going out does not wait for its end', async () => {
  const { time, phone } = await simulate();
  phone.line.fateOf = () => 'cut';
  for (const id of ['pendule', 'dosage', 'tangente']) await phone.work(id, 2 * MINUTE);
  await time.pass(SECOND);
  phone.line.fateOf = () => 'slow';
  void phone.app().sync.refresh();
  await time.pass(20 * SECOND);

  phone.open('dosage');
  await time.pass(5 * MINUTE);
  expect(phone.told.solutions).toEqual(['tangente', 'dosage', 'pendule']);
});

test('a withdrawn exercise keeps its time, leaves the outbox and holds up nothing', async () => {
  const { time, server, phone } = await simulate();
  phone.line.fateOf = () => 'cut';
  await phone.work('pendule', 30 * SECOND);
  await phone.work('tangente', 2 * MINUTE);
  server.exercises.tangente.published = false;

  phone.line.fateOf = () => 'answered';
  await time.pass(MINUTE);
  expect(new Set(phone.told.refused)).toEqual(new Set(['not-found tangente']));
  expect([server.secondsOf('tangente'), server.secondsOf('pendule')]).toEqual([120, 30]);
  expect(hasUnsentWork(stateOf(phone))).toBe(false);
});

test('quick taps go as their last state, even with the clock set back between them', async () => {
  const { time, server, phone } = await simulate();
  for (const value of [true, false, true, false, true, false]) {
    phone.mark('tangente', 'liked', value);
    phone.moveDate(-HOUR);
    await time.pass(5);
  }
  await time.pass(SECOND);
  expect(phone.line.requests).toEqual(['setLiked tangente', 'setLiked tangente']);
  expect(server.exercises.tangente.counts.likeCount).toBe(0);
});

test('a second view on the same day costs no request', async () => {
  const { phone } = await simulate();
  await phone.work('tangente', 500);
  await phone.work('tangente', 400);
  expect(phone.line.requests).toEqual(['recordView tangente']);
});

test('an hour offline costs one try every 30 s, however much waits', async () => {
  const { time, phone } = await simulate();
  phone.line.fateOf = () => 'cut';
  for (const id of ['tangente', 'pendule', 'dosage']) phone.mark(id, 'done', true);
  await time.pass(HOUR);
  expect(phone.line.requests.length).toBeLessThan(130);
  expect(stateOf(phone).retrying).toBe(true);
});

test('with the functions out of reach, every exercise’s seconds still go', async () => {
  const { time, server, phone } = await simulate();
  phone.line.fateOf = () => 'cut';
  await phone.work('tangente', 30 * SECOND);
  await phone.work('pendule', 40 * SECOND);

  phone.line.fateOf = (request) => (isCall(request) ? 'cut' : 'answered');
  await time.pass(MINUTE);
  expect([server.secondsOf('tangente'), server.secondsOf('pendule')]).toEqual([30, 40]);
});

test('a request that crashes the server is tried ever more rarely, and holds up no other', async () => {
  const { time, server, phone } = await simulate();
  phone.line.fateOf = (request) => (request === 'recordView tangente' ? 'crashed' : 'answered');
  await phone.work('tangente', 2 * MINUTE);
  phone.mark('tangente', 'liked', true);
  await time.pass(HOUR);
  expect(phone.told.solutions).toEqual(['tangente']);
  expect(server.exercises.tangente.counts).toMatchObject({ viewCount: 0, likeCount: 1 });
  expect(phone.line.requests.filter((name) => /View/.test(name)).length).toBeLessThan(21);

  phone.line.fateOf = () => 'answered';
  await time.pass(6 * MINUTE);
  expect(server.exercises.tangente.counts.viewCount).toBe(1);
  expect(stateOf(phone).retrying).toBe(false);
});

test('an answer that comes after a sign-out changes nothing, and no request follows', async () => {
  const { time, server, phone } = await simulate();
  server.exercises.tangente.published = false;
  phone.line.fateOf = () => 'slow';
  phone.mark('tangente', 'liked', true);
  await time.pass(SECOND);
  phone.mark('pendule', 'liked', true);
  phone.app().sync.stop();
  await time.pass(SECOND);
  const stored = new Map(phone.disk.values);

  await time.pass(HOUR);
  expect(phone.disk.values).toEqual(stored);
  expect(phone.told.refused).toEqual([]);
  expect(phone.line.requests).toEqual(['setLiked tangente']);
});
