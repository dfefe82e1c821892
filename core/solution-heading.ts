import { slugOf } from './slug';

/** `**Corrigé**`, `II. Corrigé`, `### Corigé`, `Solution :`, but not `### Solution tampon`. */
export function seemsToOpenSolution(line: string): boolean {
  const label = slugOf(line.split(':')[0] ?? '');
  const correction =
    /^(cor+i?[gj]i?e+[rs]?|cor+ections?)(-(detaillee?|type|\d+|de-l-exercice.*))?$/;
  const numbered = /^\w{1,3}-?(corrige|correction)$/;
  const answer = /^(solution|reponses)(-(detaillees?|de-l-exercice.*))?$/;
  const heading = slugOf(/#(.*)/.exec(line)?.[1] ?? '');
  return (
    correction.test(label) ||
    numbered.test(slugOf(line)) ||
    // A lone lower-case word is the end of a wrapped sentence.
    (answer.test(slugOf(line)) && !/^\s*\p{Ll}/u.test(line)) ||
    /^(cor+i?g|.{0,3}rige$|solutions$|reponse$)/.test(heading)
  );
}
