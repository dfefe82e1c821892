import { MINUTE, SECOND } from '@/core/time';

import { type Phone, simulate } from './simulated-phone';

const claimsOf = ({ line }: Phone) => line.requests.filter((name) => /^unlock/.test(name)).length;

test('with the allowance spent, the phone waits as long as it is told, then asks once', async () => {
  const { time, server, phone } = await simulate();
  server.allowance.spentUntil = time.now() + 45 * SECOND;
  await phone.work('tangente', 2 * MINUTE);

  await time.pass(44 * SECOND);
  expect([claimsOf(phone), phone.told.solutions]).toEqual([1, []]);
  await time.pass(3 * SECOND);
  expect([claimsOf(phone), phone.told.solutions]).toEqual([2, ['tangente']]);
});

test.each([
  ['raised the minutes', { unlockSeconds: 300 }],
  ['taken the solution back', { hasSolution: false }],
])(
  'where an editor has %s, the phone reads the exercise again and stops asking',
  async (_, edit) => {
    const { time, server, phone } = await simulate();
    Object.assign(server.exercises.tangente, edit);
    await phone.work('tangente', 3 * MINUTE);
    await phone.killAndRelaunch();
    await time.pass(10 * MINUTE);

    expect(phone.told).toMatchObject({ outdated: ['tangente'], solutions: [] });
    expect(claimsOf(phone)).toBe(1);
    expect(phone.progress('tangente').seconds).toBe(120);
  },
);

test('seconds that the server once refused are sent again when it says they are missing', async () => {
  const { time, phone } = await simulate();
  phone.line.fateOf = (request) => (request.startsWith('seconds') ? 'denied' : 'answered');
  await phone.work('tangente', 2 * MINUTE + SECOND);

  phone.line.fateOf = () => 'answered';
  await time.pass(3 * MINUTE);
  expect(phone.told.solutions).toEqual(['tangente']);
});

test('a solution unlocked elsewhere in fewer minutes is fetched, and its entry goes', async () => {
  const { time, server, phone } = await simulate();
  await phone.work('tangente', MINUTE);
  await time.pass(SECOND);
  server.exercises.tangente.unlockSeconds = 60;
  server.call('unlockSolution', { exerciseId: 'tangente' });

  await phone.killAndRelaunch();
  await time.pass(SECOND);
  expect(phone.told.solutions).toEqual(['tangente']);
  expect(phone.app().outbox.store.getState().entries).toEqual({});
});

test('time goes on adding up after the phone has lost what it stored', async () => {
  const { time, server, phone } = await simulate();
  await phone.work('tangente', 40 * SECOND);
  await time.pass(SECOND);
  phone.disk.values.clear();
  await phone.killAndRelaunch();

  await phone.work('tangente', 30 * SECOND);
  await time.pass(SECOND);
  expect([server.secondsOf('tangente'), phone.progress('tangente').seconds]).toEqual([70, 70]);
});

test('time goes on adding up after saves that a full disk refused', async () => {
  const { time, server, phone } = await simulate();
  await phone.work('tangente', 10 * SECOND);
  phone.disk.faults.capacity = 0;
  await phone.work('tangente', 30 * SECOND);
  await time.pass(SECOND);
  await phone.killAndRelaunch();
  phone.disk.faults.capacity = Infinity;

  await phone.work('tangente', 20 * SECOND);
  await time.pass(SECOND);
  expect(server.secondsOf('tangente')).toBe(60);
});
