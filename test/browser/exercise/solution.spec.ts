import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, expectTimer, heading, markup, shown } from '@/test/browser/support/locators';
import { markUnlocked } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createExercise, createStudent } from '@/test/support/data';

const ANSWERS = ['Premier résultat', 'Deuxième résultat', 'Troisième résultat', 'Dernier résultat'];

test('a solution opens one question at a time, with its statement a tap away', async ({ page }) => {
  const text = ANSWERS.map(
    (answer, index) => `${index + 1}) ${answer}${'\n\nUne étape.'.repeat(8)}`,
  ).join('\n\n');
  const student = await createStudent();
  const { id } = await createExercise({ statement: 'Un enclos.', solution: { text } });
  await markUnlocked(student, id);
  await startAt(page, `/exercise/${id}/solution`, student);
  const solution = markup(page, 'Corrigé');
  const answers = solution.getByText('résultat').filter({ visible: true });

  await expect(answers).toHaveText([/Premier/]);
  await button(page, 'Voir la question 2').click();
  await expect(answers).toHaveText([/Premier/, /Deuxième/]);

  await button(page, 'Tout afficher').click();
  await expect(answers).toContainText(ANSWERS);
  await expect(page.getByRole('button', { name: /Voir la question|Tout afficher/ })).toHaveCount(0);

  const statementToggle = page.getByRole('button', { name: 'Revoir l’énoncé' });
  await expect(async () => {
    await button(page, 'Signaler un problème').scrollIntoViewIfNeeded();
    await expect(answers.last()).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(statementToggle).toBeInViewport();
  await statementToggle.click();
  await expect(solution.getByText('Un enclos.')).toBeInViewport();
  await statementToggle.click();
  await expect(answers.last()).toBeInViewport();
});

test('an unnumbered solution shows whole, and one not earned says why it does not', async ({
  page,
}) => {
  const student = await createStudent();
  await createExercise({
    id: 'whole',
    solution: { text: ANSWERS.join('\n\n'), status: 'pending' },
  });
  await createExercise({ id: 'locked', solution: {} });
  await createExercise({ id: 'bare' });
  await markUnlocked(student, 'whole');

  await startAt(page, '/exercise/whole/solution', student);
  await expect(markup(page, 'Corrigé').getByText('Dernier résultat')).toBeVisible();
  await expect(shown(page, 'Pas encore vérifié')).toBeVisible();
  await expect(button(page, 'Signaler un problème')).toBeVisible();
  await expect(button(page, 'Tout afficher')).toBeHidden();

  await page.goto('/exercise/bare/solution');
  await expect(heading(page, 'Corrigé pas encore disponible')).toBeVisible();

  await page.goto('/exercise/locked/solution');
  await expect(heading(page, 'Cherche d’abord')).toBeVisible();
  await button(page, 'Aller à l’exercice').click();
  await expectTimer(page, 'Corrigé disponible dans');
});

test('an unknown address says so, even one that names a property of every object', async ({
  page,
}) => {
  expectRefusal(page, /batchGet|unlockSolution/);
  await startAt(page, '/exercise/constructor/solution');
  await expect(heading(page, 'Exercice introuvable')).toBeVisible();
  await page.goto('/exercise/pas un id/solution');
  await expect(heading(page, 'Exercice introuvable')).toBeVisible();
});
