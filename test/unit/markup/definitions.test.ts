import { renderMarkup } from '@/core/markup/render';

import { clean, expectDrawnAs, tex, visibleText } from './reading';

test.each([
  [tex`\newcommand{\Cf}{\mathcal{C}_f}`, tex`\Cf`, tex`\mathcal{C}_{f}`],
  [tex`\newcommand\demi[1]{0,5#1}`, tex`\demi{x}`, '0{,}5x'],
  [tex`\newcommand{\suite}[2][n]{#2_#1}`, tex`\suite{u}+\suite[k]{v}`, 'u_{n}+v_{k}'],
  [tex`\renewcommand{\vect}[1]{\vec{#1}}`, tex`\vect{u}`, tex`\vec{u}`],
  [tex`\def\somme#1#2{#1+#2}`, tex`\somme ab`, 'a+b'],
  [tex`\def\plan{$\mathcal{P}$}`, tex`\plan`, tex`\mathcal{P}`],
  [tex`\DeclareMathOperator{\aire}{aire}`, tex`\aire x`, tex`\operatorname{aire}x`],
  [tex`\DeclareSIUnit\tour{tr}`, tex`\si{\tour\per\minute}`, tex`\mathrm{tr{\cdot}min^{-1}}`],
  [tex`\def\suivant{n+1}`, tex`\frac\suivant2`, tex`\frac{n+1}{2}`],
])('%s applies to the rest of its text', (definition, typed, reference) => {
  expectDrawnAs(`${definition}\n\nSoit $${typed}$.`, reference);
});

test('a definition shows nothing, and reaches neither back nor into another text', () => {
  const definition = tex`\newcommand{\Cf}{C}`;
  expect(visibleText(clean(`${definition}\nSoit $\\Cf$.`))).toBe('Soit C.');
  expect(renderMarkup(`$\\Cf$\n${definition}\n$\\Cf$`).problems).toMatchObject([{ line: 1 }]);
  expect(renderMarkup(tex`$\Cf$`).problems).toHaveLength(1);
});

test('the comments of a pasted definition do not show', () => {
  const source = '\\newcommand{\\double}[1]{%\n2#1%\n} % le double\nSoit $\\double{a}$.';
  expect(visibleText(clean(source))).toBe('Soit 2a.');
});

test('a redefinition changes later formulas only, and no other text', () => {
  expect(visibleText(clean(tex`$\e$ \renewcommand{\e}{z} $\e$`))).toBe('e z');
  expect(visibleText(clean(tex`$\e$`))).toBe('e');
});
