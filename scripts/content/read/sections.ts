import { slugOf } from '@/core/slug';
import { seemsToOpenSolution } from '@/core/solution-heading';
import type { Passage, SourceFile } from '@/scripts/content/problems';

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
