import { COMMENT_ADVICE } from '@/core/markup/advice';
import { NotationError } from '@/core/markup/notation-error';

/**
 * What LaTeX accepts, but draws as something that the writer did not mean. In the advice, `$1` is
 * the pattern's first group, which is the text at fault.
 */
type Slip = [typed: RegExp, advice: string];

const WHOLE_EXPONENT = 'Dans $1, l’exposant serait coupé : mets-le entre accolades, comme ^{$2}.';
const WHOLE_ARGUMENT =
  'Dans $1, $2 ne prendrait qu’un caractère : écris $2{…}, avec des accolades.';

const FORMULA_SLIPS: Slip[] = [
  [/(\^([-+](?:\d+[,.]\d+|\d*[xtn](?![a-zA-Z])|k[xt]|pH|pK|\\(?:lambda|alpha))))/, WHOLE_EXPONENT],
  // An ion, since nothing follows the sign: Cu^2+, SO_4^2-.
  [
    /(?:\b[A-Z][a-z]?|[A-Z]_\d)\}?(\^(\d[-+])) *(?:$|[\])}/_+,;=]|\(aq|\\to\b|\\(?:long)?right)/,
    WHOLE_EXPONENT,
  ],
  [/((\\sqrt) ?(?:\(|\d\d+))/, WHOLE_ARGUMENT],
  [/((\\[dt]?frac) ?(?:\(|\d \d\d+))/, WHOLE_ARGUMENT],
  [/((\\(?:vect?|vv|overrightarrow|widehat)) [A-Z]{2,})/, WHOLE_ARGUMENT],
  [
    /\b([X-Z] ?~ ?(?:\\mathcal ?\{?)?[BN]\}? ?)\(/,
    'Dans $1, le signe ~ ne serait qu’une espace : écris \\sim.',
  ],
  // A percent sign neither starts a row nor has a sentence after it to the end of the line.
  [/(?:\n|\\\\|[{}](?=%\n))[ \t]*(%.*)/, COMMENT_ADVICE],
  [/[^\d\s] +(% *\p{L}{2}[\p{L} ’'.,]*)\n/u, COMMENT_ADVICE],
];

const CHEMISTRY_SLIPS: Slip[] = [
  [
    /(?:^|[\s([/,])\d*(?![HI]\d)(([A-Z][a-z]?|[A-Z][A-Za-z\d]*O\d)([2-4][-+]))(?=$|[\s\])/,_]|\(aq)/,
    'Dans $1, la charge serait lue comme un indice : écris $2^{$3}.',
  ],
  [
    /^(?=.*(?:->|=|[→⇌])).*?([A-Z][a-z]?_?\d*(?:\([a-z]+\))?\+\d*[A-Z][a-z]?)/,
    'Dans $1, le + serait lu comme une charge : mets une espace de chaque côté.',
  ],
];

function refuseSlips(tex: string, slips: Slip[]): void {
  for (const [pattern, advice] of slips) {
    const groups = pattern.exec(tex);
    if (!groups) continue;
    const message = advice.replace(/\$(\d)/g, (_, rank) => groups[Number(rank)] ?? '');
    throw new NotationError(message, groups[1]);
  }
}

const MHCHEM_ARGUMENT = /\\(ce|ch|pu) *\{([^{}]|\{([^{}]|\{[^{}]*\})*\})*\}/g;

export const checkFormula = (tex: string) =>
  refuseSlips(tex.replace(MHCHEM_ARGUMENT, '{}'), FORMULA_SLIPS);

export const checkReaction = (reaction: string) => refuseSlips(reaction, CHEMISTRY_SLIPS);
