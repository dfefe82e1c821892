import { renderMarkup } from '@/core/markup/render';

import { tex } from './reading';

test.each([
  ['10^23', 'écris ^{23}'],
  ['u_10', 'écris _{10}'],
  ['10^-4,8', '^{-4,8}'],
  ['10^-pH', '^{-pH}'],
  ['e^-2x', '^{-2x}'],
  ['[Cu^2+]', '^{2+}'],
  ['SO_4^2-', '^{2-}'],
  [tex`\sqrt25`, tex`\sqrt{…}`],
  [tex`\sqrt(x+1)`, tex`\sqrt{…}`],
  [tex`\frac 1 100`, tex`\frac{…}`],
  [tex`\vec AB`, tex`\vec{…}`],
  ['X ~ B(n, p)', tex`\sim`],
  [tex`\ce{Fe3+}`, 'Fe^{3+}'],
  [tex`\ce{SO42-}`, 'SO4^{2-}'],
  [tex`\ce{2H2+O2 -> 2H2O}`, 'le + serait lu comme une charge'],
  ['a = b % on simplifie\n+ c', 'commentaire'],
  [tex`a \\ % b = 2`, 'commentaire'],
])('%j is pointed out, since it would draw as something else', (typed, advice) => {
  expect(renderMarkup(`Soit\n$${typed}$`).problems).toEqual([
    { line: 2, message: expect.stringContaining(advice) },
  ]);
});

test.each([
  'AB^2+ AC^2- R^2+1',
  'Na^+Cl^- + 10^-3mol',
  tex`\frac12 + \sqrt2x + \vec u`,
  tex`\lim_{x\to 0^+}x`,
  tex`\ce{MnO4- + 8H+ + 5e- = Mn^2+ + 4H2O}`,
  tex`\ce{NH4+ + NO3- + I3- + HCO3-}`,
  tex`\ce{C_nH_{2n+2} + O2 -> CO2}`,
  '25 % de\nx',
])('%j means what it draws', (typed) => {
  expect(renderMarkup(`$${typed}$`).problems).toEqual([]);
});
