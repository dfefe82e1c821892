import fc from 'fast-check';

import { kilobytes, saveWork, sharedPhone, text } from './shelves';

const FOUR_MEGABYTES = 4_000_000;

test('the oldest copies go first, whichever account they belong to, also after a restart', async () => {
  const { awa, moussa, launch, names } = sharedPhone();
  await awa.earned.write('solution', kilobytes(900));
  await awa.copy.write('read again', kilobytes(900));
  await moussa.copy.write('oldest', kilobytes(900));
  await awa.copy.write('recent', kilobytes(900));
  await awa.copy.write('read again', kilobytes(900));

  await launch().awa.copy.write('new', kilobytes(900));
  expect(names()).toEqual([
    'awa:copy:new',
    'awa:copy:read again',
    'awa:copy:recent',
    'awa:earned:solution',
  ]);
});

test('a solution gives way only to a newer one, once no copy is left, and work never', async () => {
  const { awa, names } = sharedPhone();
  await saveWork(awa, 'tangente', 1);
  for (const name of ['a', 'b', 'c', 'd']) await awa.earned.write(name, kilobytes(900));
  await awa.copy.write('list', kilobytes(100));

  await awa.earned.write('e', kilobytes(900));
  const solutions = ['b', 'c', 'd', 'e'].map((name) => `awa:earned:${name}`);
  expect(names()).toEqual([...solutions, 'awa:kept:outbox:tangente']);
});

test('a copy that could not fit anyway costs nothing else its place', async () => {
  const { awa, names } = sharedPhone();
  for (const name of ['a', 'b', 'c', 'd']) await awa.earned.write(name, kilobytes(900));
  await awa.copy.write('list', kilobytes(100));
  const before = names();

  await awa.copy.write('figures', kilobytes(500));
  expect(names()).toEqual(before);
});

test('a value that Android could not read back is not stored', async () => {
  const { awa } = sharedPhone();
  await awa.copy.write('huge', 'é'.repeat(1_000_000));
  expect(await awa.copy.read('huge', text)).toBeUndefined();
});

test('any run of writes and restarts stays under 4 MB and keeps all the work', async () => {
  const write = fc.record({
    owner: fc.constantFrom('awa', 'moussa'),
    shelf: fc.constantFrom('copy', 'copy', 'earned'),
    name: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    size: fc.noBias(fc.integer({ min: 1, max: 1_200 })),
    restart: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(write, { minLength: 12 }), async (writes) => {
    const phone = sharedPhone();
    let accounts = phone.launch();
    for (const [index, { owner, shelf, name, size, restart }] of writes.entries()) {
      if (restart) accounts = phone.launch();
      const storage = accounts[owner];
      await Promise.all([
        storage[shelf].write(name, kilobytes(size)),
        saveWork(storage, `exercise${index}`, 1),
      ]);
      expect(phone.disk.bytes()).toBeLessThan(FOUR_MEGABYTES);
    }
    expect(phone.names().filter((name) => name.includes(':outbox:'))).toHaveLength(writes.length);
  });
  await fc.assert(property, { numRuns: 5, seed: 2027 });
});
