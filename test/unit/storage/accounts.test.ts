import { outboxStorageOf, restoreWork } from '@/lib/storage/work-storage';

import { entryOf, saveWork, sharedPhone, text } from './shelves';

test('a key names the format version, the account and the shelf', async () => {
  const { disk, awa } = sharedPhone();
  await saveWork(awa, 'tangente', 1);
  expect([...disk.values.keys()]).toEqual(['leerna:v1:awa:kept:outbox:tangente']);
});

test('one account reads nothing of another, nor of another format', async () => {
  const { disk, awa, moussa } = sharedPhone();
  await saveWork(awa, 'tangente', 9_000);
  await awa.earned.write('solution:tangente', 'six');
  disk.values.set('leerna:v2:moussa:earned:solution:tangente', '{"savedAt":1,"value":"six"}');

  expect(await moussa.earned.read('solution:tangente', text)).toBeUndefined();
  expect((await restoreWork(moussa)).entries).toEqual({});
  expect((await restoreWork(awa)).entries).toEqual({ tangente: entryOf(9_000) });
});

test('erasing an account leaves the others, and takes the writes under way with it', async () => {
  const { awa, moussa, names } = sharedPhone();
  await saveWork(moussa, 'tangente', 1);
  await Promise.all([awa.copy.write('early', 'a'), saveWork(awa, 'early', 1), awa.erase()]);
  await Promise.all([awa.earned.write('late', 'a'), saveWork(awa, 'late', 1)]);
  expect(names()).toEqual(['moussa:kept:outbox:tangente']);
});

test('work that a full disk refused does not come back after its account is erased', async () => {
  const { disk, awa, moussa, names } = sharedPhone();
  disk.faults.capacity = 0;
  await saveWork(awa, 'tangente', 1);
  await awa.erase();
  disk.faults.capacity = Infinity;
  await saveWork(moussa, 'pendule', 1);
  expect(names()).toEqual(['moussa:kept:outbox:pendule']);
});

test('an entry saved just after its removal stays', async () => {
  const { awa, launch } = sharedPhone();
  await saveWork(awa, 'tangente', 1);
  await Promise.all([
    outboxStorageOf(awa).saveEntry('tangente', undefined),
    saveWork(awa, 'tangente', 2),
  ]);
  expect((await restoreWork(launch().awa)).entries).toEqual({ tangente: entryOf(2) });
});
