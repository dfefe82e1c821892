import { FRENCH_MACROS } from '@/core/markup/tex/macro-table';

import { clean, expectDrawnAs, tex, visibleText } from './reading';

const drawn = (kind: string, rows: string[][]) =>
  test.each(rows)(`${kind}: %s`, (typed, reference) => expectDrawnAs(`$${typed}$`, reference));

drawn('a percent sign hides nothing', [
  ['25% + 1', tex`25\,\% + 1`],
  [tex`25\% + 1`, tex`25\,\% + 1`],
  [tex`\text{25% de } x`, tex`\text{25\% de } x`],
]);

drawn('only a decimal comma loses its gap', [
  ['3,14', '3{,}14'],
  [tex`\frac{0,5}{10^{-1,2}}`, tex`\frac{0{,}5}{10^{-1{,}2}}`],
  ['f(x, y)', 'f(x, y)'],
  ['(1, 2)', '(1, 2)'],
  [tex`\{1,2,3\}`, tex`\{1,2,3\}`],
  ['x^2,3', 'x^{2},3'],
  ['12 000,5', tex`12\,000{,}5`],
]);

drawn('brackets face the French way', [
  [tex`]-1 ; +\infty[`, tex`\mathopen{]}-1\,;+\infty\mathclose{[}`],
  [tex`[0;1[\cup]-2,5;3]`, tex`[0\,;1\mathclose{[}\cup\mathopen{]}-2{,}5\,;3]`],
  [tex`\left]-1~;~2\right[`, tex`\left]-1~;~2\right[`],
  ['[x]-1', '[x]-1'],
  ['[0,1]', '[0,1]'],
  [tex`\sqrt[3]{8}-1`, tex`\sqrt[3]{8}-1`],
  ['|-3|-|x|', tex`\mathopen{|}-3|-|x|`],
]);

drawn('accents stay in place', [
  ['E_{cinétique}', tex`E_{{\text{cinétique}}}`],
  [tex`\text{d'où}`, tex`\text{d'où}`],
]);

drawn('a script needs no braces', [
  [tex`P_\overline{A}(B)`, tex`P_{\overline{A}}(B)`],
  [tex`v_\max`, tex`v_{\max}`],
  ['10^-3', '10^{-3}'],
  ['10^+3', '10^{+3}'],
]);

drawn('a short bracket never breaks', [['2+(a-b)', tex`2+(a-\nobreak b)`]]);

drawn('mhchem', [
  [tex`\ch{H2O}+\ch{x}`, tex`\ce{H2O}+\ch{x}`],
  [tex`\ce{2H2 + O2 -> 2H2O}`, tex`\ce{2H2 + O2 -> 2H2O}`],
  [tex`\ce{^{14}_{6}C}`, tex`\ce{^{14}_{6}C}`],
  [tex`\ce{SO₄²⁻}`, tex`\ce{SO_{4}^{2-}}`],
  [tex`\ce{C + O2 --> CO2}`, tex`\ce{C + O2 -> CO2}`],
  [
    tex`\ce{A ->[\SI{2}{\bar}] B + \e^-}`,
    tex`\ce{A ->[$ {2}\,\mathrm{bar}$] B + $ {\mathrm{e}}$^-}`,
  ],
]);

drawn('a chemfig on one line', [[tex`\chemfig{CH_3-C~N}`, tex`\mathrm{CH_{3}{-}C{\equiv}N}`]]);

drawn('derivatives', [
  [tex`\dv[2]{x}{t}`, tex`\frac{\mathrm{d}^{2}x}{\mathrm{d}t^{2}}`],
  [tex`\dv{t}(mv)`, tex`\frac{\mathrm{d}}{\mathrm{d}t}(mv)`],
]);

drawn('words stay apart', [
  [tex`\frac{nombre de cas}{m g h}`, tex`\frac{nombre\ de\ cas}{mgh}`],
  ['ab ou cd', tex`ab\text{ ou }cd`],
]);

drawn('French macros', [
  [tex`\e`, tex`{\mathrm{e}}`],
  [tex`\vect{AB}`, tex`{\overrightarrow{AB}}`],
  [tex`\vv{AB}`, tex`{\overrightarrow{AB}}`],
  [tex`\vv*{u}{1}`, tex`{\overrightarrow{u}}_{1}`],
  [tex`\vectt{AB}`, tex`{\overrightarrow{\mathrm{AB}}}`],
  [tex`\vvt{AB}`, tex`{\overrightarrow{\mathrm{AB}}}`],
  [tex`\C\D\Q`, tex`{\mathbb{C}}{\mathbb{D}}{\mathbb{Q}}`],
  [tex`\ds\sum`, tex`\displaystyle\sum`],
  [tex`\Ouv`, tex`(\mathrm{O}\,;\vec{u},\vec{v})`],
  [tex`\Oijk`, tex`(\mathrm{O}\,;\vec{\imath},\vec{\jmath},\vec{k})`],
  [tex`\norm{u}`, tex`\left\lVert u\right\rVert`],
  [tex`\abs{x}`, tex`\left\lvert x\right\rvert`],
  [tex`\mbox{si}`, tex`\text{si}`],
]);

const system = (rows: string) => tex`\left\{\begin{aligned}${rows}\end{aligned}\right.`;

drawn('systems', [
  [tex`\begin{cases} x+y=1 \\ x-y=3 \end{cases}`, tex`\begin{cases}x+y=1\\x-y=3\end{cases}`],
  [tex`\systeme{x+y=1, x-y=3}`, system(tex`x+y&=1\\x-y&=3`)],
  [tex`\systeme{x=1,2y=3}`, system(tex`x&=1\\2y&=3`)],
  [tex`\systeme[xy]{0,5x=1,5, y\leq 3}`, system(tex`0{,}5x&=1{,}5\\y&\leq 3`)],
]);

const array = (columns: string, rows: string) => tex`\begin{array}{${columns}}${rows}\end{array}`;

drawn('array columns', [
  [array('|*{3}{c|}', 'a&b&c'), array('|c|c|c|', 'a&b&c')],
  [array('*4{c}', 'a&b&c&d'), array('cccc', 'a&b&c&d')],
  [array('@{}lp{2cm}@{}', 'a&b'), array('ll', 'a&b')],
  [array('r!{=}l', tex`x&1\\y&2\\`), array('rcl', tex`x&=&1\\y&=&2`)],
  [array(tex`>{\displaystyle}c`, tex`\sum`), array('c', tex`\displaystyle\sum`)],
  [
    array('ccc', tex`\multicolumn{3}{c}{a}\\\cline{1-3}1&2&3`),
    array('ccc', tex`&{a}&\\\hline 1&2&3`),
  ],
  [array('c', tex`a\\[0,2cm]b\\[0~;1]`), array('c', tex`a\\[0.2cm]b\\ [0~;1]`)],
]);

test.each([
  ['f’(x) = x² – 1', "f'(x) = x^2 - 1"],
  ['5 µF', tex`5 \mu F`],
  ['a\u00A0=\u202Fb\u200B', 'a = b'],
  ['u₀ × 10⁻³ ≤ π', tex`u_0 \times 10^{-3} \leq \pi`],
  ['aᵢ₊₁e⁻ᵏᵗ√ 25', tex`a_{i+1}e^{-kt}\sqrt{25}`],
  ['√12 + √(x−1)', tex`\sqrt{12} + \sqrt{x-1}`],
])('pasted from a word processor, %s is the same as typed', (pasted, typed) => {
  expect(clean(`$${pasted}$`)).toBe(clean(`$${typed}$`));
});

test.each([...FRENCH_MACROS.keys()].filter((name) => !name.endsWith('rule')))(
  '%s expands to something that draws',
  (name) => expect(clean(`$${name}{a}{b}{c}$`)).toContain('class="katex"'),
);

test('commands that LaTeX allows among words need no dollars', () => {
  const source = tex`\np{12500}\,\euro{} le 2\ieme{} jour, \og \ce{H2O} \fg\ldots`;
  expect(visibleText(clean(source))).toMatch(/^12 ?500 € le 2e jour, « H.?2O »…$/);
});
