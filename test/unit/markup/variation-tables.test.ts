import { renderMarkup } from '@/core/markup/render';

import { clean, count, tex, visibleText } from './reading';

const INIT = tex`\tkzTabInit{$x$/1, $f'(x)$/1, $f$/2}{$-\infty$, $-1$, $1$, $+\infty$}`;
const SIGNS = tex`\tkzTabLine{, +, z, -, z, +, }`;
const VARIATIONS = tex`\tkzTabVar{-/$-\infty$, +/$3$, -/$-1$, +/$+\infty$}`;
const table = (signs = SIGNS, variations = VARIATIONS) => [INIT, signs, variations].join('\n');

/** Each row as its cells, with drawn marks by name. */
const rowsOf = (source: string) =>
  clean(source)
    .replace(/<[^>]*(?:aria-label="(.*?)"|class="(rule)")>/g, ' [$1$2] ')
    .match(/<tr.*?<\/tr>/g)
    .map((row) =>
      row
        .match(/<t[hd].*?<\/t[hd]>/g)
        .map(visibleText)
        .join('|'),
    );

test('a table has its values, signs, zeros and arrows in their columns', () => {
  expect(rowsOf(table())).toEqual([
    'x|−∞||−1||1||+∞',
    'f′(x)||+|[rule] 0|−|[rule] 0|+|',
    'f|−∞|[croissante]|3|[décroissante]|−1|[croissante]|+∞',
  ]);
});

test('tikzpicture, center, options and comments change nothing', () => {
  const wrapped = tex`\begin{center}
\begin{tikzpicture}[scale=0.8]
  ${INIT.replace('Init', 'Init[lgt=2, espcl=3]')} % les valeurs de x

  ${SIGNS}
  ${VARIATIONS}
\end{tikzpicture}
\end{center}`;
  expect(clean(wrapped)).toBe(clean(table()));
});

test('rules, double bars and excluded zones are drawn', () => {
  const source = table(
    tex`\tkzTabLine{t, -, d, -, d, h, }`,
    tex`\tkzTabVar{D+/$1$, -D+/$2$/$3$, -DH/$4$, +/}`,
  );
  expect(rowsOf(source).slice(1)).toEqual([
    'f′(x)|[rule]|−|[double barre]|−|[double barre]|[zone exclue]|',
    'f|[double barre] 1|[décroissante]|[double barre] 23|[décroissante]|[double barre] 4|[zone exclue]|',
  ]);
});

test('an arrow runs on under R', () => {
  const html = clean(table(SIGNS, tex`\tkzTabVar{-/0, R/, R/, +/1}`));
  expect(html).toMatch(/colspan="5"><svg[^>]*"croissante"/);
});

test('cells take words, decimal commas, fractions and values without dollars', () => {
  const source = tex`\tkzTabInit{x/0.7, {Signe de $1/x$}/1}{-\infty, $1,5$, {2,5}}\tkzTabLine{,+,0,-}`;
  expect(rowsOf(source)).toEqual(['x|−∞||1,5||2,5', 'Signe de 1/x||+|0|−|']);
});

test('two tables may follow each other, with text right after', () => {
  const html = clean(`1) ${table()}\n${table()} Donc.`);
  expect(count(html, '<table')).toBe(2);
  expect(visibleText(html)).toMatch(/^1\) x.*Donc\.$/);
});

test.each([
  [table(tex`\tkzTabLine{, +, z}`), 2, /3 cases au lieu de 7/],
  [table(tex`\tkzTabLine{, +, z, -, z, +, z, -}`), 2, /8 cases au lieu de 7/],
  [table(tex`\tkzTabLine{+, z, -, z, +, , }`), 2, /mal placé/],
  [table(tex`\tkzTabLine{, +, q, -, z, +, }`), 2, /« q » est inconnu/],
  [table(SIGNS, tex`\tkzTabVar{-/0, +/1}`), 3, /2 cases au lieu de 4/],
  [table(SIGNS, tex`\tkzTabVar{-/0, +X/1, -/2, +/3}`), 3, /« \+X » est inconnu/],
  [table(SIGNS, tex`\tkzTabVar{-/0, +/1/2, -/2, +/3}`), 3, /valeur de trop/],
  [table(SIGNS, tex`\tkzTabVar{-/0, +/$\faux$, -/2, +/3}`), 3, /\\faux inconnue/],
  [`${table()}\n\\tkzTabVal{1}{2}{0.5}{$a$}{$0$}`, 4, /\\tkzTabVal n’est pas pris en charge/],
  [`\\begin{tikzpicture}${table()}\n\\draw (0,0);\\end{tikzpicture}`, 4, /\\draw/],
  [table(SIGNS, ''), 1, /annonce 2/],
  [SIGNS, 1, /\\tkzTabInit/],
])('any other form is a problem on its line (%#)', (source, line, message) => {
  const { html, problems } = renderMarkup(source);
  expect(problems).toEqual([{ line, message: expect.stringMatching(message) }]);
  expect(visibleText(html)).toBe(source.replace(/\s+/g, ' ').trim());
});

test('a limit at either end stands inside its double bar, whichever side was typed', () => {
  const drawn = (list: string) =>
    clean(tex`\tkzTabInit{$x$/1, $f$/2}{$0$, $1$}\tkzTabVar{${list}}`);
  expect(drawn('+D/5, D-/2')).toBe(drawn('D+/5, -D/2'));
});
