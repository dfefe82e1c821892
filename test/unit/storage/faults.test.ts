import { storageOf } from '@/lib/storage/account-storage';
import { withBudget } from '@/lib/storage/budgeted-disk';
import { restoreWork } from '@/lib/storage/work-storage';

import { entryOf, kilobytes, saveWork, sharedPhone, text } from './shelves';

describe('a corrupt entry', () => {
  test.each([
    '',
    '{"savedAt":1,"val',
    'null',
    '[]',
    '{"savedAt":1,"value":{"deviceId":7}}',
    '\0\0',
  ])('%j reads as missing, and takes no other with it', async (corrupt) => {
    const { disk, awa, launch } = sharedPhone();
    await saveWork(awa, 'tangente', 9_000);
    for (const name of ['kept:outbox:pendule', 'earned:attempts', 'copy:list']) {
      disk.values.set(`leerna:v1:awa:${name}`, corrupt);
    }

    const restarted = launch().awa;
    const entries = { tangente: entryOf(9_000) };
    expect(await restoreWork(restarted)).toEqual({ entries, attempts: {}, readUntil: 0 });
    expect(await restarted.copy.read('list', text)).toBeUndefined();
    await restarted.copy.write('list', 'again');
    expect(await restarted.copy.read('list', text)).toBe('again');
  });

  test('that fails a whole batch of reads, as on Android, costs only itself', async () => {
    const { disk, awa, launch } = sharedPhone();
    await saveWork(awa, 'tangente', 9_000);
    await saveWork(awa, 'pendule', 1_000);
    disk.faults.unreadable.add('leerna:v1:awa:kept:outbox:pendule');
    expect((await restoreWork(launch().awa)).entries).toEqual({ tangente: entryOf(9_000) });
  });

  test('does not hide the others from the budget', async () => {
    const { disk, awa, launch } = sharedPhone();
    for (const name of ['a', 'b', 'c', 'd']) await awa.copy.write(name, kilobytes(900));
    disk.faults.unreadable.add('leerna:v1:awa:copy:d');

    const { copy } = launch().awa;
    for (const name of ['e', 'f']) {
      await copy.write(name, kilobytes(900));
      expect(disk.bytes()).toBeLessThan(4_000_000);
    }
  });
});

describe('a full disk', () => {
  async function fullPhone() {
    const phone = sharedPhone();
    await phone.awa.earned.write('solution', kilobytes(100));
    for (const name of ['a', 'b', 'c']) await phone.awa.copy.write(name, kilobytes(100));
    phone.disk.faults.capacity = phone.disk.bytes();
    return phone;
  }

  test('gives the oldest copy’s room to the work, and no more', async () => {
    const { awa, names } = await fullPhone();
    await saveWork(awa, 'tangente', 9_000);
    expect(names()).toEqual([
      'awa:copy:b',
      'awa:copy:c',
      'awa:earned:solution',
      'awa:kept:outbox:tangente',
    ]);
  });

  test('gives the oldest copy’s room to a new one', async () => {
    const { awa, names } = await fullPhone();
    await awa.copy.write('d', kilobytes(50));
    expect(names()).toEqual(['awa:copy:b', 'awa:copy:c', 'awa:copy:d', 'awa:earned:solution']);
  });

  test('gives up a solution for the work, but not for a copy', async () => {
    const { disk, awa, names } = await fullPhone();
    disk.faults.capacity = 50_000;
    await awa.copy.write('d', kilobytes(1));
    expect(names()).toEqual(['awa:earned:solution']);
    await saveWork(awa, 'tangente', 9_000);
    expect(names()).toEqual(['awa:kept:outbox:tangente']);
  });

  test('stores the work that it refused as soon as there is room', async () => {
    const { disk, awa, launch } = sharedPhone();
    disk.faults.capacity = 0;
    await saveWork(awa, 'tangente', 4_000);
    await saveWork(awa, 'tangente', 9_000);
    disk.faults.capacity = Infinity;
    await saveWork(awa, 'pendule', 1_000);

    const { entries } = await restoreWork(launch().awa);
    expect(entries).toEqual({ tangente: entryOf(9_000), pendule: entryOf(1_000) });
  });
});

test('a disk that fails at everything throws nothing', async () => {
  const fail = () => Promise.reject(new Error('Database Error'));
  const disk = {
    getAllKeys: fail,
    getItem: fail,
    multiGet: fail,
    multiSet: fail,
    multiRemove: fail,
  };
  const storage = storageOf(withBudget(disk), 'awa');

  await saveWork(storage, 'tangente', 1);
  await storage.copy.write('list', 'a');
  await storage.kept.remove('profile');
  expect(await storage.copy.read('list', text)).toBeUndefined();
  expect((await restoreWork(storage)).entries).toEqual({});
  await expect(storage.erase()).resolves.toBeUndefined();
});
