import type { Passage, SourceFile } from '@/scripts/content/problems';

import { slugOf } from './slug';
import { passageOf } from './text';

const HEADINGS = { statement: '## Énoncé', instructions: '## Consignes', solution: '## Corrigé' };
type Section = keyof typeof HEADINGS;

const SECTION_BY_SLUG = new Map<string, Section>([
  ['enonce', 'statement'],
  ['consigne', 'instructions'],
  ['consignes', 'instructions'],
  ['corrige', 'solution'],
]);

export function sectionOpenedBy(line: string): Section | undefined {
  return /^\s*#/.test(line) ? SECTION_BY_SLUG.get(slugOf(line)) : undefined;
}

/** `**Corrigé**`, `II. Corrigé`, `### Corigé`, `Solution :`, but not `### Solution tampon`. */
function seemsToOpenSolution(line: string): boolean {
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

/** Cuts an exercise's body at its headings, refusing whatever could put a solution on show. */
export function readSections(file: SourceFile, lines: string[], bodyStart: number) {
  const starts: { section?: Section; index: number }[] = [];
  for (const [index, line] of [...lines.entries()].slice(bodyStart)) {
    const section = sectionOpenedBy(line);
    const quoted = `« ${line.trim().slice(0, 60)} »`;
    if (section) {
      if (starts.some((start) => start.section === section)) {
        file.report(index + 1, `${quoted} apparaît deux fois : un fichier par exercice.`);
      }
    } else if (/(?<!#)##(?![#\d])/.test(line)) {
      const known = Object.values(HEADINGS).join(', ');
      file.report(
        index + 1,
        `Titre inconnu ${quoted}. Les parties sont ${known} ; un sous-titre commence par ###.`,
      );
    } else if (starts.at(-1)?.section !== 'solution' && seemsToOpenSolution(line)) {
      file.report(
        index + 1,
        `${quoted} semble ouvrir le corrigé, qui s’afficherait avec l’énoncé : écris « ${HEADINGS.solution} » seul sur sa ligne.`,
      );
    } else if (starts.length === 0 && line.trim()) {
      file.report(
        index + 1,
        `${quoted} ne serait pas affiché : mets-le sous « ${HEADINGS.statement} ».`,
      );
    } else continue;
    starts.push({ section, index });
  }

  const sections: Partial<Record<Section, Passage>> = {};
  starts.forEach(({ section, index }, rank) => {
    const passage = passageOf(file, lines, index + 1, starts[rank + 1]?.index);
    if (section && passage.text) sections[section] ??= passage;
  });
  for (const section of ['statement', 'instructions'] as const) {
    if (sections[section]) continue;
    const heading = starts.find((start) => start.section === section);
    if (heading) file.report(heading.index + 1, `La partie « ${HEADINGS[section]} » est vide.`);
    else file.report(bodyStart, `Il manque la partie « ${HEADINGS[section]} ».`);
  }
  return sections;
}
