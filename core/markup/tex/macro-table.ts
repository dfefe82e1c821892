import { named } from './notation';

const tex = String.raw;

const each = (names: string, body: (name: string) => string) =>
  Object.fromEntries(names.split(' ').map((name) => [name, body(name)]));

/** Mathematics, wherever they are written. Names that share a line share a meaning. */
const MATH: Record<string, string> = {
  ...each('N Z D Q R C K U', (set) => tex`{\mathbb{${set}}}`),
  ...each('e i j d pH pOH', (name) => tex`{\mathrm{${name}}}`),
  ...each('pKa pKb pKe', (name) => tex`{\mathrm{p}K_\mathrm{${name.slice(2)}}}`),
  ...each(
    'Card card Arg pgcd ppcm PGCD PPCM Vect Var Cov cov Id Ker mes Mes cotan Arccos Arcsin Arctan Log Re Im',
    (name) => tex`\operatorname{${name}}`,
  ),
  ...each('mm cm dm km mg kg mL mol Hz', (unit) => tex`\,\mathrm{${unit}}`),
  ...each('dx dy dt', (name) => tex`\,\mathrm{d}${name.slice(1)}`),
  ...each(
    'upalpha upbeta upgamma updelta uplambda upmu uppi uprho upsigma uptau upomega',
    (name) => `\\${name.slice(2)}`,
  ),
  'dd diff dif': tex`{\mathrm{d}}`,
  'vect vv vecteur Vec overarrow': tex`{\overrightarrow{#1}}`,
  'vv*': tex`{\overrightarrow{#1}}_{#2}`,
  'vectt vvt': tex`{\overrightarrow{\mathrm{#1}}}`,
  Oij: tex`(\mathrm{O};\vec{\imath},\vec{\jmath}\,)`,
  Oijk: tex`(\mathrm{O};\vec{\imath},\vec{\jmath},\vec{k})`,
  Ouv: tex`(\mathrm{O};\vec{u},\vec{v})`,
  OIJ: tex`(\mathrm{O};\mathrm{I},\mathrm{J})`,
  'norm norm* norme': tex`\left\lVert #1\right\rVert`,
  'abs abs* vabs': tex`\left\lvert #1\right\rvert`,
  floor: tex`\left\lfloor #1\right\rfloor`,
  ceil: tex`\left\lceil #1\right\rceil`,
  'barre conj widebar overbar': tex`{\overline{#1}}`,
  'arc wideparen overparen widearc overarc': tex`{\overgroup{#1}}`,
  'interval intervalle intervFF intervalleff': tex`\left[#1;#2\right]`,
  'intervFO intervallefo': tex`\left[#1;#2\right[`,
  'intervOF intervalleof': tex`\left]#1;#2\right]`,
  'intervOO intervalleoo': tex`\left]#1;#2\right[`,
  pinf: tex`+\infty`,
  minf: tex`-\infty`,
  EUR: tex`#1\,\text{€}`,
  pg: tex`\geqslant`,
  pp: tex`\leqslant`,
  'ssi equi': tex`\iff`,
  'sslash paral': tex`\mathrel{/\!/}`,
  'sfrac nicefrac': tex`{}^{#1}\!/_{#2}`,
  cancelto: tex`\cancel{#2}^{#1}`,
  'mathds mathbbm': tex`\mathbb{#1}`,
  prescript: '{}^{#1}_{#2}#3',
  'degres degre textdegree': '°',
  'celsius textcelsius degreeCelsius': tex`°\mathrm{C}`,
  'ohm textohm': tex`\Omega`,
  'textmu micro': tex`\mu`,
  'textbullet starredbullet': tex`\bullet`,
  aq: tex`\mathrm{(aq)}`,
  textminus: '-',
  texttimes: tex`\times`,
  textperiodcentered: tex`\cdot`,
  'up textsuperscript': tex`{}^{\text{#1}}`,
  textsubscript: tex`{}_{\text{#1}}`,
  'ieme eme': tex`{}^{\text{e}}`,
  ier: tex`{}^{\text{er}}`,
  iere: tex`{}^{\text{re}}`,
  strut: tex`\mathstrut`,
};

/** Signs that are plain characters, in a formula and outside one. */
export const TEXT_SIGNS: Record<string, string> = {
  ...named('euro eurologo texteuro', '€'),
  ...named('og guillemotleft', '«\u00A0'),
  ...named('fg guillemotright', '\u00A0»'),
  ...named('no', 'n°'),
  ...named('No', 'N°'),
  ...named('textperthousand permil', '‰'),
};

/** The same in mathematics and in `\text`. Those with no body only matter on paper. */
const ANY_MODE: Record<string, string> = {
  'ds dsp disp': tex`\displaystyle`,
  cg: ']',
  cd: '[',
  slash: '/',
  'pourcent percent': tex`\%`,
  dotfill: tex`\ldots\ldots`,
  'hfill hfil': tex`\quad`,
  'qq qqtext': tex`\quad\text{#1}\quad`,
  vline: '|',
  'toprule midrule bottomrule': tex`\hline`,
  'tabularnewline cr': tex`\\`,
  bfseries: tex`\bf`,
  itshape: tex`\it`,
  ttfamily: tex`\tt`,
  'upshape normalfont rmfamily': tex`\rm`,
  uline: tex`\underline`,
  ...each('red blue green cyan magenta orange gray black', (name) => tex`\color{${name}}`),
  'boldmath unboldmath centering raggedright raggedleft arraybackslash noindent protect xspace': '',
  'smallskip medskip bigskip displaybreak allowdisplaybreaks linebreak qedhere global': '',
};

const spread = (table: Record<string, string>, wrap: (body: string) => string) =>
  Object.entries(table).flatMap(([names, body]) => Object.entries(named(names, wrap(body))));

/** The macros that French teachers' preambles define, by command. `#1` is the first argument. */
export const FRENCH_MACROS = new Map([
  ...spread(MATH, (body) => tex`\ensuremath{${body}}`),
  ...spread(ANY_MODE, (body) => body),
  ...Object.entries(TEXT_SIGNS).map(([name, sign]) => [name, tex`\text{${sign}}`] as const),
]);
