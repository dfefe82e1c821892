import { LIMITS } from '@/core/limits';
import { renderMarkup } from '@/core/markup/render';

import { clean, tex, visibleText } from './reading';

test.each([
  [tex`$\frac{1}{2$`, /Accolade \{ jamais fermée : ajoute \}/],
  ['$x}$', /Accolade \} en trop/],
  [tex`$\inconnu$`, /\\inconnu inconnue.*\\newcommand/],
  ['$', /jamais fermée.*\\\$/],
  ['$$x', /ajoute \$\$/],
  [tex`\[x`, /ajoute \\\]/],
  [tex`$\left(x$`, /\\right/],
  ['$x^2^3$', /Deux exposants/],
  [tex`$\frac{1}$`, /manque un argument/],
  ['$a & b$', /\\&/],
  [tex`$\begin{cases}x$`, /ajoute \\end\{cases\}/],
  [tex`$\begin{cases}x\end{array}$`, /se terminer par \\end\{cases\}/],
  [tex`$\begin{array}{q}x\end{array}$`, /l, c ou r/],
  [tex`$\qty{3}{\furlong}$`, /\\furlong inconnue/],
  [tex`$\norm[2]{x}$`, /ni \* ni \[…\]/],
  [tex`$\qty[a+b] = c$`, /attend des accolades/],
  [tex`$\qty(a+b)$`, /attend des accolades/],
  [tex`\chemfig{C(-[2]H)-OH}`, /chemfig.*SVG/],
  ['$√|x|$', /\\sqrt/],
  [tex`% \item réponse : $12$`, /commentaire LaTeX/],
  [tex`\item`, /1\), a\) ou un tiret/],
  [tex`\textbf{gras}`, /\*\*texte\*\*/],
  [tex`\frac{1}{2}`, /entre deux \$/],
  [tex`\begin{tikzpicture}\draw (0,0) -- (1,1);\end{tikzpicture}`, /TikZ.*SVG/],
  [tex`\begin{tabular}{c}a\\\hline\end{tabular}`, /tableau Markdown/],
  [tex`$\href{https://a.example}{a}$`, /\[texte\]\(https/],
  ['![a](http://a.example/a.png)', /https/],
  ['![a](montage.svg)', /comme figure/],
  ['![a](figure:../a)', /comme figure/],
  ['[a](http://a.example)', /https/],
  ['\uF061', /Caractère illisible/],
  [tex`$\def\a{\a\a}\a$`, /s’appelle sans fin/],
  [tex`$\let\a\b$`, /\\let inconnue/],
  [tex`$\raisebox{-9999em}{a}$`, /trop grande/],
  [tex`$\kern-9999em a$`, /trop grande/],
  [tex`$\begin{array}{*{40}{*{40}{*{40}{c}}}}a\end{array}$`, /colonnes/],
  [tex`\begin{alignat}{999999999}a\end{alignat}`, /colonnes/],
  [`$${'{'.repeat(2000)}x${'}'.repeat(2000)}$`, /imbrique/],
  [`$${tex`\left(`.repeat(500)}x${tex`\right)`.repeat(500)}$`, /imbrique/],
  [`$${tex`\unit[`.repeat(1900)}${']{m}'.repeat(1900)}$`, /imbrique/],
  [`$\\ce{${'A + '.repeat(500)}}$`, /trop longue/],
])('case %# is one problem, shown in place among the rest', (typed, message) => {
  const { html, problems, formulaCount } = renderMarkup(`1) Avant $a$\n${typed}\n2) Après $b$`);
  expect(problems).toEqual([{ line: 2, message: expect.stringMatching(message) }]);
  expect(visibleText(html)).toBe(`1) Avant a ${typed} 2) Après b`);
  expect(formulaCount).toBe(2);
});

test('a forgotten dollar spoils neither the next line nor a pair of prices', () => {
  expect(renderMarkup('Soit $f la fonction\net $g$ une autre.')).toMatchObject({
    problems: [{ line: 1 }],
    formulaCount: 1,
  });
  expect(visibleText(renderMarkup('5 $ ou 10 $').html)).toBe('5 $ ou 10 $');
});

test('a problem inside a long formula names its own line', () => {
  const source = [
    'Soit',
    tex`\begin{align*}`,
    tex`a &= 1 \\`,
    tex`b &= \faux`,
    tex`\end{align*}`,
    tex`\item`,
  ];
  expect(renderMarkup(source.join('\n')).problems).toMatchObject([{ line: 4 }, { line: 6 }]);
});

test('a huge rule is capped', () => {
  expect(clean(tex`$\rule{9999em}{9999em}$`)).not.toMatch(/="[^"]*9999/);
});

test('a text is accepted up to the limit and refused past it', () => {
  expect(renderMarkup('a'.repeat(LIMITS.markupLength)).problems).toEqual([]);
  expect(renderMarkup('a'.repeat(LIMITS.markupLength + 1)).problems).toEqual([
    { line: 1, message: expect.stringContaining('20 000') },
  ]);
});

test('a long macro used thousands of times is cut short', () => {
  const { html, problems } = renderMarkup(
    `\\def\\a{${'x+'.repeat(1500)}}\n${'$\\a$ '.repeat(3000)}`,
  );
  expect(problems[0].message).toMatch(/trop de formules/);
  expect(html.length).toBeLessThan(5_000_000);
});
