import { renderMarkup } from '@/core/markup/render';

import { clean, expectDrawnAs, tex, visibleText } from './reading';

test.each(['$x$', '$ x $', tex`\(x\)`, 'a$x$b', '($x$)'])('%s is one inline formula', (source) => {
  expectDrawnAs(source, 'x');
  expect(clean(source)).not.toContain('katex-display');
  expect(renderMarkup(source).formulaCount).toBe(1);
});

test.each(['$$x$$', tex`\[x\]`, 'avant $$x$$ après', tex`avant \[ x \] après`, '$$\n\nx\n\n$$'])(
  '%j is displayed',
  (source) => expectDrawnAs(source, 'x', true),
);

test.each(['align*', 'align', 'aligned', 'cases', 'pmatrix'])('a bare %s is displayed', (name) => {
  const source = `\\begin{${name}}\na &= 1 \\\\\n\nb &= 2\n\\end{${name}}`;
  expectDrawnAs(`Donc\n${source}\net voilà.`, source, true);
});

test.each([
  ['$u_n$ et $v_n$', 'un et vn'],
  ['$a*b*c$', 'a∗b∗c'],
  ['$0<x<1$', '0<x<1'],
  ['$a<b$ et $c>d$', 'a<b et c>d'],
  ['$a$$b$', 'ab'],
  ['$$\n- x\n+ 1\n$$', '−x+1'],
  ['$[a](b)$', '[a](b)'],
  [tex`$1 \text{ si $x>0$ } 2$`, '1 si x>0 2'],
  [tex`5 \$ et $x$`, '5 $ et x'],
  ['`$a` et `$b`', '$a et $b'],
])('Markdown never reaches inside %j', (source, shown) => {
  expect(visibleText(clean(source))).toBe(shown);
  expect(clean(source)).not.toMatch(/<(em|ul|a)\b/);
});

test('a formula can be part of a bold phrase', () => {
  expect(clean('**donc $x=2$**')).toMatch(/<strong>donc <span class="formula.*<\/strong>/);
});

test('a file saved on Windows reads like any other, line numbers included', () => {
  const lines = ['1) Soit', '$$', 'x^2', '$$', tex`2) $\inconnu$ été`];
  const windows = `\uFEFF${lines.join('\r\n').normalize('NFD')}`;
  expect(renderMarkup(windows)).toEqual(renderMarkup(lines.join('\n')));
  expect(renderMarkup(windows).problems).toMatchObject([{ line: 5 }]);
});
