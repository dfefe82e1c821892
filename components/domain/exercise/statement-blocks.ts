import { t } from 'i18next';

import type { MarkupBlock } from '@/core/markup/protocol';
import type { Exercise } from '@/core/schemas/exercise';

/** The statement and its instructions, as the student and the editor's preview both draw them. */
export function statementBlocks(exercise: Pick<Exercise, 'id' | 'statement' | 'instructions'>) {
  const { id, statement, instructions } = exercise;
  const blocks: MarkupBlock[] = [
    { key: id, source: statement, look: 'card' },
    {
      key: `${id}:instructions`,
      source: instructions,
      look: 'instructions',
      heading: t('exercise.instructions'),
    },
  ];
  return blocks.filter(({ source }) => source.trim());
}
