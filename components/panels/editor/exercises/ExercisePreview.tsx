import { ExerciseHeading } from '@/components/domain/exercise/ExerciseHeading';
import { ResourceList } from '@/components/domain/exercise/Resources';
import { statementBlocks } from '@/components/domain/exercise/statement-blocks';
import { MarkupView } from '@/components/domain/markup/MarkupView';
import { Text } from '@/components/ui/Text';
import { completeResources, type ExerciseValues } from '@/core/editor/exercise-form';
import { answerKeyAfter, type SolutionValues } from '@/core/editor/solution-form';
import type { MarkupBlock, MarkupReport } from '@/core/markup/protocol';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

export type ExerciseReports = Partial<
  Record<'statement' | 'instructions' | 'solution', MarkupReport>
>;

interface Props {
  exercise: ExerciseValues;
  solution: SolutionValues;
  voided?: boolean;
  /** Shows the solution and its splits, over the statement that it answers. */
  withSolution: boolean;
  onRendered?(reports: ExerciseReports): void;
}

export function ExercisePreview(props: Props) {
  const { exercise, solution, voided = false, withSolution, onRendered } = props;
  const t = useEditorTexts();
  const { id } = exercise;
  const blocks: MarkupBlock[] = statementBlocks(exercise);
  if (withSolution && solution.text.trim()) {
    blocks.unshift({
      key: `${id}:solution`,
      source: solution.text,
      look: 'card',
      showSplits: true,
    });
  }

  return (
    <>
      <ExerciseHeading
        exercise={{
          ...exercise,
          title: exercise.title.trim() || t('editor:form.untitled'),
          answerKeyStatus: answerKeyAfter(solution, voided),
        }}
      />
      {blocks.length === 0 && <Text tone="muted">{t('editor:form.previewHint')}</Text>}
      <MarkupView
        label={t('editor:form.preview')}
        blocks={blocks}
        onRendered={(reports) =>
          onRendered?.({
            statement: reports[id],
            instructions: reports[`${id}:instructions`],
            solution: reports[`${id}:solution`],
          })
        }
      />
      <ResourceList resources={completeResources(exercise)} />
    </>
  );
}
