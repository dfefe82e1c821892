import { renderMarkup } from '@/core/markup/render';

import { clean, count, expectDrawnAs, tex, visibleText } from './reading';

const rowsOf = (source: string) =>
  clean(source)
    .match(/<tr>[^]*?<\/tr>/g)
    ?.map((row) =>
      row
        .match(/<td[^]*?<\/td>/g)
        .map(visibleText)
        .join('|'),
    );

describe('from a word processor', () => {
  test.each([
    ['Voici\nx\t0\t1\n$y$\t3\t500\nTracer.', ['x|0|1', 'y|3|500']],
    ['Voici\n\tA\tB\nFilles\t\t5', ['|A|B', 'Filles||5']],
    ['- Voici\n\tA\tB\nFilles\t3\t5', ['|A|B', 'Filles|3|5']],
    ['x\t0\t1\nf(x)\t\t', ['x|0|1', 'f(x)||']],
    ['\tm\t\t2 kg\n\tv\t\t3 m/s', ['m|2 kg', 'v|3 m/s']],
    ['1.\tCalculer\na)\tDéduire\n•\tun\n•\tdeux', undefined],
    ['Exercice 1\t(5 points)\n\tSoit f.', undefined],
  ])('%j has the rows %j', (source, rows) => expect(rowsOf(source)).toEqual(rows));

  test.each(['\uF0B7\t', '\uF0D8 ', '·\t', 'o\t', '➢ '])('%j is a bullet', (bullet) => {
    const html = clean(`Données\n${bullet}masse\n${bullet}vitesse`);
    expect([count(html, '<li>'), visibleText(html)]).toEqual([2, 'Données masse vitesse']);
  });
});

test.each([
  ['1- Calculer\n2- $f$ est paire\n3- montrer que\n4/ f est paire\n5°- Fin', '1 2 3 4 5'],
  ['1-a) Un\n1-b) Deux\n2-a- Trois\n3/a) Quatre', '1 2 3'],
  ['1.1 $v=2$\n1.2 $a=3$\n2.1 $d=4$', '1 2'],
  ['Q1. Calculer\nQ2) Montrer', '1 2'],
  ['Soit f.\n\t1) Un\n\t2) Deux', '1 2'],
  ['Soit f.\n      1) Un\n      2) Deux', '1 2'],
  ['2- x = 3\n1-a = b\n2-méthylpropane\nQ1 = 12\n30° avec le sol\n1- cos(x)', ''],
])('%j has the questions [%s]', (source, labels) => {
  expect(renderMarkup(source).questions.join(' ')).toBe(labels);
});

test.each([
  ["D\\'eriv\\'{e}e, \\`a \\^etre re\\c{c}u, na\\\"{\\i}f", 'Dérivée, à être reçu, naïf'],
  ['Soit~$f$~: voir p.~3, à 5~cm', 'Soit f : voir p. 3, à 5 cm'],
  ['X~B(n, p), pH~7, v ~ 3, ~5 m', 'X~B(n, p), pH~7, v ~ 3, ~5 m'],
])('the sentence %s reads %s', (source, shown) => expect(visibleText(clean(source))).toBe(shown));

test.each([
  ['S = {1 ; 2}', tex`S={\{1\,;2\}}`],
  ['S = {(1;2)}', tex`S={\{(1\,;2)\}}`],
  [tex`S = {\ln 2}`, tex`S={\{\ln 2\}}`],
  ['S = {-2}', tex`S={\{-2\}}`],
  [tex`\Omega={1,2,3}`, tex`\Omega={\{1,2,3\}}`],
  [tex`\R - {0}`, tex`{\mathbb{R}}-{\{0\}}`],
  [tex`\mathbb{R}\setminus{2}`, tex`\mathbb{R}\setminus{\{2\}}`],
  [tex`x \in \R`, tex`x\in{\mathbb{R}}`],
  ['x = {1,5}^2 - {3}', 'x={1{,}5}^{2}-{3}'],
  ['S={2}^n = {M_{i,j}}', 'S={2}^{n}={M_{i,j}}'],
  ['z = {f(x, y)}', 'z={f(x,y)}'],
  ['e^(2x) + u_(n)', tex`e^{(2x)}+u_{(n)}`],
  ['x = 2 ou x = 3', tex`x=2\text{ ou }x=3`],
  [tex`\num{6,02.10^{23}}`, tex`{6{,}02\times10^{23}}`],
])('$%s$ loses no sign', (typed, reference) => expectDrawnAs(`$${typed}$`, reference));
