import path from 'node:path';

import { fromRoot } from '@/scripts/runner/paths';
import { npmRun } from '@/test/support/commands';
import { EXERCISE_PATH, exerciseWith, writeCatalogue } from '@/test/support/content-files';

describe('content:check', () => {
  test('passes a sound folder, named from where the command is typed', async () => {
    const cwd = fromRoot('test/unit');
    expect(await npmRun('content:check', [path.relative(cwd, writeCatalogue())], { cwd })).toEqual({
      code: 0,
      stdout: 'No problem in 1 lesson, 1 exercise, 1 handout, 1 check.\n',
      stderr: '',
    });
  });

  test('lists every problem as file:line: message, and fails', async () => {
    const folder = writeCatalogue(exerciseWith({ '== 6': '== 7', 'x^2': '\\inconnu' }));
    const { code, stdout } = await npmRun('content:check', [folder]);
    expect(code).toBe(1);
    expect(stdout).toContain(`${path.join(folder, EXERCISE_PATH)}:11: La vérification`);
    expect(stdout).toContain(`${path.join(folder, EXERCISE_PATH)}:15: `);
  });

  test('fails on a folder that does not exist', async () => {
    expect(await npmRun('content:check', ['contenu'])).toMatchObject({
      code: 1,
      stderr: 'contenu does not exist.\n',
    });
  });
});

describe('content:preview', () => {
  test('prints an exercise without its front matter', async () => {
    const file = path.join(writeCatalogue(), EXERCISE_PATH);
    const { code, stdout, stderr } = await npmRun('content:preview', [file]);
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
    expect(stdout).toMatch(/Énoncé.*class="katex".*La courbe.*Corrigé.*On trouve/s);
    expect(stdout).not.toContain('relevance');
  });

  test('prints any Markdown file, with its problems on stderr', async () => {
    const folder = writeCatalogue({ 'notes.md': '\r\nAvant\r\n\r\n$\\inconnu$\r\n\r\nAprès' });
    const { code, stdout, stderr } = await npmRun('content:preview', [`${folder}/notes.md`]);
    expect(code).toBe(1);
    expect(stdout).toMatch(/Avant.*Après/s);
    expect(stderr).toMatch(/notes\.md:4: .*inconnu/);
  });
});
