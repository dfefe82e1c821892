import { adviceFor } from '@/core/markup/advice';
import { NotationError } from '@/core/markup/notation-error';
import { missingArgument } from './cursor';

/** KaTeX's messages, and what to tell the writer. `$1` is what the pattern caught. */
const CAUSES: [english: RegExp, french: string][] = [
  [/^Double superscript/, 'Deux exposants se suivent : groupe-les, comme x^{ab} ou {x^a}^b.'],
  [/^Double subscript/, 'Deux indices se suivent : groupe-les, comme u_{n_k}.'],
  [
    /^Expected '\\right'/,
    '\\left n’est jamais fermé : ajoute \\right) ou \\right. sur la même ligne.',
  ],
  [/got '\\right'|^\\middle without/, 'Il manque \\left : ajoute \\left( ou \\left. plus tôt.'],
  [
    /^(?:Invalid|Illegal) delimiter/,
    'Après \\left, \\right ou \\big, écris ( ) [ ] \\{ \\} | ou un point.',
  ],
  [
    /got '&'|^Too many (?:tab|math)/,
    '& est en trop ou hors d’un tableau : écris \\& ou utilise \\begin{aligned}.',
  ],
  [/got '\\end'/, '\\end n’a pas de \\begin : ajoute-le, ou supprime \\end.'],
  [/^Mismatch: \\begin\{(.*?)\}/, '\\begin{$1} doit se terminer par \\end{$1}.'],
  [
    /^Invalid (?:size|unit)/,
    'Longueur illisible : écris un nombre et son unité, comme 2cm ou 1em.',
  ],
  [/^Invalid color/, 'Couleur inconnue : écris son nom anglais, comme red ou blue.'],
  [
    /'(.+?)' (?:not allowed )?in text mode/,
    '$1 ne s’écrit pas dans du texte : sors-le de \\text{…} et mets-le dans une formule.',
  ],
  [
    /'(\$|\\\()' in math mode|^Mismatched/,
    'Une formule en contient une autre : ferme la première avant d’ouvrir la seconde.',
  ],
  [/'(.+?)' in math mode/, '$1 ne s’écrit que dans du texte : mets-le dans \\text{…}.'],
  [/^Limit controls/, '\\limits doit suivre un opérateur : écris \\lim\\limits ou \\sum\\limits.'],
  [/^(\S+) valid only within array/, '$1 ne s’écrit qu’au début d’une ligne de \\begin{array}.'],
  [
    /^Unexpected character: '\\'/,
    'La formule se termine par \\ : supprime-le, ou écris \\setminus.',
  ],
  [
    /^(?:Unexpected|Unsupported) character|[aA]ccent/,
    'La formule contient un caractère illisible : efface-le et retape-le au clavier.',
  ],
  [
    /^Unexpected end of input/,
    'Il manque un argument à la fin de la formule : ajoute-le entre accolades.',
  ],
];

export function unknownCommand(command: string): NotationError {
  return new NotationError(
    adviceFor(command.slice(1), command) ??
      `Commande ${command} inconnue : vérifie son orthographe, ou définis-la avec \\newcommand{${command}}{…}.`,
    command,
  );
}

/** Puts KaTeX's refusal into French. */
export function explainFailure(english: string, tex: string): NotationError {
  const command = /^Undefined control sequence: (.+)/.exec(english)?.[1];
  if (command) return unknownCommand(command);

  const incomplete = /^(?:Expected group (?:after|as argument to)|Got function) '(.+?)'/.exec(
    english,
  )?.[1];
  if (incomplete) return missingArgument(incomplete);

  const environment = /^No such environment: (.*)/.exec(english)?.[1];
  if (environment !== undefined) return unknownEnvironment(environment);

  for (const [pattern, french] of CAUSES) {
    const caught = pattern.exec(english)?.[0];
    if (caught) return new NotationError(caught.replace(pattern, french));
  }
  return new NotationError(
    tex.includes('\\ce{')
      ? 'Équation chimique illisible : écris-la comme \\ce{2H2 + O2 -> 2H2O}.'
      : 'Formule illisible : vérifie ses accolades, ses \\left et \\right et les arguments de ses commandes.',
  );
}

export function unknownEnvironment(name: string): NotationError {
  const shown = `\\begin{${name}}`;
  return new NotationError(
    adviceFor(name.replace('*', ''), shown) ??
      `${shown} est inconnu : utilise align*, cases, array ou pmatrix, ou écris le texte sans lui.`,
    shown,
  );
}
