import { exerciseWith } from '@/test/support/content-files';

import { problemsWith } from './reading';

const problemsOf = (...checks: string[]) =>
  problemsWith(
    exerciseWith({ '"2 * 3 == 6"': checks.map((check) => `"${check}"`).join('\n  - ') }),
  );

test('true checks pass, rounding errors aside', () => {
  expect(
    problemsOf(
      "derivative('x^2', 'x').evaluate({x: 3}) == 6",
      '0.1 + 0.2 == 0.3',
      '2 * 1.6e-19 == 3.2e-19',
      '1.6e-19 < 3e-19',
      'm = 2; g = 9.8; m * g == 19.6',
    ),
  ).toEqual([]);
});

test.each([
  ['x = 3; 2 * x == 7', /est fausse : le membre de gauche vaut 6/],
  ['1.6e-19 == 3e-19', /est fausse/],
  ['1.6e-19 J == 3e-19 J', /est fausse/],
  ['abs(1.6e-19 - 3e-19) <= 1e-21', /est fausse/],
  ['x = 6', /donne 6 au lieu de true/],
  ['[1, 2] == [1, 3]', /au lieu de true/],
  ['1 == 2;', /est fausse/],
  ['1 == 2; 1 == 1', /est fausse/],
  ['', /au lieu de true/],
  ['2,5 == 5 / 2', /ne se calcule pas/],
  ['config({absTol: 1}); true', /ne peut pas utiliser config/],
])('%j is a problem at its line', (check, cause) => {
  const problems = problemsOf('1 == 1', check);
  expect(problems).toEqual([expect.stringMatching(/^tangente\.md:12: /)]);
  expect(problems[0]).toMatch(cause);
});

test('a check does not see the variables of the one before', () => {
  expect(problemsOf('pente = 6; pente == 6', 'pente == 6')).toEqual([
    expect.stringMatching(/:12: .*Undefined symbol pente/),
  ]);
});
