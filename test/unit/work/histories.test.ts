import fc from 'fast-check';

import { MINUTE, SECOND } from '@/core/time';
import { hasUnsentWork } from '@/core/work/progress';

import { histories } from './history';
import { EXERCISE_IDS, UNLOCK_SECONDS } from './model-server';
import { simulate } from './simulated-phone';

/** What really happened to an exercise, noted apart from the code under test. */
const newFacts = () => ({
  worked: [0, 0],
  kills: 0,
  shares: 0,
  opened: false,
  openedLocked: [false, false],
  seenUnlocked: [false, false],
  taps: { liked: [], done: [] },
});

async function play({ steps, fates }) {
  const { time, server, phones } = await simulate();
  const facts = Object.fromEntries(EXERCISE_IDS.map((id) => [id, newFacts()]));
  const offline = [false, false];
  let clocksAgree = true;
  let requests = 0;
  for (const [index, { line }] of phones.entries()) {
    line.fateOf = () => (offline[index] ? 'cut' : fates[requests++ % fates.length]);
  }

  async function wait(milliseconds: number) {
    await time.pass(milliseconds);
    for (const [index, phone] of phones.entries()) {
      if (phone.openId()) facts[phone.openId()].worked[index] += milliseconds;
      for (const [id, { seenUnlocked }] of Object.entries(facts)) {
        const { unlocked } = phone.progress(id);
        if (seenUnlocked[index] && !unlocked) throw new Error(`${id} has locked again`);
        seenUnlocked[index] = unlocked;
      }
    }
  }

  for (const { kind, phone: index, id, mark, milliseconds } of steps) {
    const phone = phones[index];
    if (kind === 'wait') await wait(milliseconds);
    if (kind === 'background') phone.leave();
    if (kind === 'return') void phone.app().sync.refresh();
    if (kind === 'switch network') offline[index] = !offline[index];
    if (kind === 'open') {
      facts[id].opened = true;
      facts[id].openedLocked[index] ||= !phone.progress(id).unlocked;
      phone.open(id);
    } else if (kind === 'kill') {
      if (phone.openId()) facts[phone.openId()].kills += 1;
      await phone.killAndRelaunch();
    } else if (kind === 'set clock') {
      clocksAgree = false;
      phone.moveDate(milliseconds);
    } else if (kind === 'tap') {
      const value = !phone.progress(id)[mark];
      facts[id].taps[mark].push({ index, value });
      phone.mark(id, mark, value);
    } else if (kind === 'share') {
      facts[id].shares += 1;
      phone.app().outbox.recordShare(id);
      void phone.app().sync.send(id);
    }
    await wait(50);
  }

  // Nothing tells the phones that the network is sound again: they must find out.
  for (const phone of phones) phone.leave();
  for (const { line } of phones) line.fateOf = () => 'answered';
  await wait(20 * MINUTE);
  const unsent = phones.map((phone) => hasUnsentWork(phone.app().outbox.store.getState()));
  expect(unsent).toEqual([false, false]);

  for (const phone of [...phones, ...phones]) {
    void phone.app().sync.refresh();
    await wait(MINUTE);
  }
  return { server, phones, facts, clocksAgree };
}

/** Taps on two phones are put in order by their clocks, so a wrong one may favour either. */
function rightEndings(taps, clocksAgree: boolean): boolean[] {
  if (taps.length === 0) return [false];
  if (clocksAgree) return [taps.at(-1).value];
  return [0, 1].flatMap((phone) => taps.findLast(({ index }) => index === phone)?.value ?? []);
}

test('in 1,000 histories no time is made up or lost, counts end exact, nothing locks again', async () => {
  const met = { unlock: 0, kill: 0, twoPhones: 0 };

  const property = fc.asyncProperty(histories, async (history) => {
    const { server, phones, facts, clocksAgree } = await play(history);
    for (const [id, { worked, kills, shares, taps, ...visits }] of Object.entries(facts)) {
      const workedSeconds = Math.floor(worked[0] / SECOND) + Math.floor(worked[1] / SECOND);
      const seconds = server.secondsOf(id);
      expect(seconds).toBeLessThanOrEqual(workedSeconds);
      expect(seconds).toBeGreaterThanOrEqual(Math.min(UNLOCK_SECONDS, workedSeconds - 5 * kills));

      const liked = !!server.attempts[id]?.liked;
      const done = !!server.attempts[id]?.completedAt;
      expect(rightEndings(taps.liked, clocksAgree)).toContain(liked);
      expect(rightEndings(taps.done, clocksAgree)).toContain(done);
      expect(server.exercises[id].counts).toEqual({
        viewCount: Number(visits.opened),
        likeCount: Number(liked),
        completedCount: Number(done),
        shareCount: shares,
      });

      const unlocked = seconds >= UNLOCK_SECONDS;
      for (const [index, phone] of phones.entries()) {
        expect(phone.progress(id)).toMatchObject({ seconds, unlocked, liked, done });
        expect(phone.told.solutions.includes(id)).toBe(unlocked && visits.openedLocked[index]);
      }
      met.unlock += Number(unlocked);
      met.kill += Number(kills > 0);
      met.twoPhones += Number(worked.every(Boolean));
    }
  });

  await fc.assert(property, { numRuns: 1_000, seed: 2027 });
  for (const times of Object.values(met)) expect(times).toBeGreaterThan(250);
}, 300_000);
