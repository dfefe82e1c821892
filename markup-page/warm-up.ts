import { drawBlock } from './blocks';
import { containOverflow } from './overflow';
import { pause } from './texts';

const tex = String.raw;

/** A little of everything that exercises hold, in parts short enough never to hold up a real text. */
const SAMPLES = [
  tex`Soit $f(x) = \dfrac{2x^2 - 3}{\sqrt{x + 1}}$ sur $]-1 ; +\infty[$ et $x \in \R$.
1) a) **Calculer** $\lim\limits_{x \to 0} f'(x)$ : $$\int_0^1 \left(\e^{-x} + \frac{1}{2}\ln x\right) \d x \leq 3,5$$`,
  tex`### Partie B
- $u_{n+1} = \sum_{k=0}^{n} C_n^k \times 2^k$, $\vect{AB} \cdot \vec{u} \neq |\overline{z}|$ et $\mathcal{C}_f$ ;
- $\begin{cases} \cos\theta \geqslant \pi \\ \Delta \approx \np{1200} \text{ si } y > 0 \end{cases}$`,
  tex`| $\ce{2H2 + O2 -> 2H2O}$ | $\ce{Cu^2+}$ |
|---|---|
| $\qty{1,5e-3}{\mole\per\litre}$ | *oui* |`,
  tex`\tkzTabInit{$x$/1, $g'$/1, $g$/2}{$0$, $1$}\tkzTabLine{d, +, z}\tkzTabVar{D-/$0$, +/$1$}`,
];

const ROUNDS = 12;

/** With every font decoded up front, a text is laid out once and its height is final. */
export function loadFonts(): Promise<unknown> {
  const loading: Promise<unknown>[] = [];
  document.fonts.forEach((font) => loading.push(font.load()));
  return Promise.allSettled(loading);
}

/** Typesets and lays out samples unseen, so that the first real text meets compiled code. */
export async function warmUp(isInUse: () => boolean): Promise<void> {
  const stage = document.createElement('div');
  stage.className = 'rehearsal';
  for (let step = 0; step < ROUNDS * SAMPLES.length; step += 1) {
    await pause();
    if (isInUse()) return;
    const source = SAMPLES[step % SAMPLES.length] ?? '';
    const { element } = drawBlock({ key: '', source, look: 'card' });
    document.body.appendChild(stage).appendChild(element);
    containOverflow(stage);
    element.remove();
    stage.remove();
  }
}
