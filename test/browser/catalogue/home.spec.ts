import { MINUTE } from '@/core/time';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, card, heading, toggle } from '@/test/browser/support/locators';
import { createFilledLesson, markDone } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createAttempt, createExercise, createStudent } from '@/test/support/data';

test('the track’s lessons come first, none is hidden, and an exercise is three taps away', async ({
  page,
}) => {
  const student = await createStudent({ track: 'literature' });
  await createFilledLesson({ title: 'Barycentre', order: 1, tracks: ['science'] }, [
    { title: 'Trois points' },
  ]);
  await createFilledLesson({ title: 'Suites', order: 3 }, [{}]);
  await createFilledLesson({ title: 'Dénombrement', order: 2 }, [{ id: 'done' }, {}]);
  await markDone(student, 'done');
  await startAt(page, '/', student);

  await card(page, 'Mathématiques 3 leçons · 4 exercices').click();
  await expect(page.getByRole('main')).toHaveText(
    /Pour ta série.*Dénombrement2 exercices · 1 terminé.*Suites.*Autres leçons.*Barycentre/,
  );
  await card(page, 'Barycentre').click();
  await card(page, 'Trois points').click();
  await expect(heading(page, 'Trois points')).toBeVisible();
});

test('« À reprendre » lists what is started and not done, latest first', async ({
  page,
  clock,
}) => {
  const student = await createStudent();
  const attempts = {
    Regard: { secondsSpent: 14 },
    Entame: { secondsSpent: 15 },
    Fini: { secondsSpent: 60, completedAt: Date.now() },
    Retire: { secondsSpent: 60 },
    Ouvert: { secondsSpent: 120, unlockedAt: Date.now() },
    Ancien: { secondsSpent: 100 },
  };
  const ids = Object.keys(attempts);
  await createFilledLesson(
    { id: 'derivation' },
    ids.map((id) => ({ id, title: id, solution: {}, published: id !== 'Retire' })),
  );
  for (const [age, [id, fields]] of Object.entries(attempts).entries()) {
    await createAttempt(student.uid, id, { ...fields, updatedAt: Date.now() - age * MINUTE });
  }
  await startAt(page, '/', student);

  const toResume = page.getByRole('button', { name: 'Corrigé' });
  await expect(toResume).toHaveText([
    /EntameCorrigé dans 01:45/,
    /OuvertCorrigé disponible/,
    /AncienCorrigé dans 00:20/,
  ]);

  // Published after Home read its lessons.
  await createExercise({ title: 'Nouveau', lessonId: 'derivation', solution: {} });
  for (const name of ['Mathématiques', 'Dérivation', 'Nouveau']) await card(page, name).click();
  await clock.work(15);
  await page.evaluate('history.go(-3)');
  await expect(toResume).toHaveText([/Nouveau/, /Entame/, /Ouvert/, /Ancien/]);

  await card(page, 'Ouvert').click();
  await toggle(page, 'Terminé').click();
  await button(page, 'Retour').click();
  await expect(toResume).toHaveText([/Nouveau/, /Entame/, /Ancien/]);
});
