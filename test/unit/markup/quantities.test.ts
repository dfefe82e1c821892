import { expectDrawnAs, tex } from './reading';

test.each([
  [tex`\np{12345,6}`, tex`{12\,345{,}6}`],
  [tex`\np[cm^3]{1000}`, tex`{1\,000}\,\mathrm{cm^{3}}`],
  [tex`\num{1,5e-3}`, tex`{1{,}5\times10^{-3}}`],
  [tex`\num{-0.0500}`, '-{0{,}0500}'],
  [tex`\num{3.14159}`, tex`{3{,}141\,59}`],
  [tex`\num{e5}`, '{10^{5}}'],
  [tex`\num{1.2 +- 0.1}`, tex`1{,}2\pm0{,}1`],
  [tex`\qty{5,97e24}{\kg}`, tex`{5{,}97\times10^{24}}\,\mathrm{kg}`],
  [tex`\SI{0,1}{\mole\per\litre}`, tex`{0{,}1}\,\mathrm{mol{\cdot}L^{-1}}`],
  [tex`\SI[per-mode=symbol]{9.8}{\N\per\kg}`, tex`{9{,}8}\,\mathrm{N{\cdot}kg^{-1}}`],
  [tex`\unit{\cm\cubed}`, tex`\mathrm{cm^{3}}`],
  [tex`\si{\kilo\metre\per\square\second}`, tex`\mathrm{km{\cdot}s^{-2}}`],
  [tex`\si{m.s^{-1}}`, tex`\mathrm{m{\cdot}s^{-1}}`],
  [tex`\si{km/h}`, tex`\mathrm{km/h}`],
  [tex`\si{\micro\farad}`, tex`\mathrm{\text{μ}F}`],
  [tex`\ang{30}`, tex`{30}{}^{\circ}`],
  [tex`\qty{30}{\degree}`, tex`{30}\mathrm{{}^{\circ}}`],
])('%s', (typed, reference) => expectDrawnAs(`$${typed}$`, reference));
