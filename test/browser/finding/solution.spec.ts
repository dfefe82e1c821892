import { button, heading, markup } from '@/test/browser/support/exercise-screen';
import { expect, test } from '@/test/browser/support/fixtures';
import { createExercise, createStudent } from '@/test/support/data';

import { markUnlocked, shown, startAt } from './steps';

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
  await expect(page.getByRole('timer')).toContainText('Corrigé disponible dans');
});
