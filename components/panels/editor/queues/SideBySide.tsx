import { ScrollView, View } from 'react-native';

import { ExerciseHeading } from '@/components/domain/exercise/ExerciseHeading';
import { statementBlocks } from '@/components/domain/exercise/statement-blocks';
import { MarkupView } from '@/components/domain/markup/MarkupView';
import { PAGE } from '@/components/panels/editor/shell/ConsolePage';
import { PageBody } from '@/components/panels/editor/shell/PageBody';
import { useLayout } from '@/components/panels/editor/shell/useLayout';
import { Section } from '@/components/ui/Section';
import type { MarkupBlock } from '@/core/markup/protocol';
import type { Exercise } from '@/core/schemas/exercise';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

/** A statement and its solution, each with its own scroll. A phone stacks them. */
export function SideBySide(props: { exercise: Exercise; solutionText: string }) {
  const { exercise, solutionText } = props;
  const t = useEditorTexts();
  const { columns } = useLayout();
  const solution: MarkupBlock = { key: exercise.id, source: solutionText, look: 'card' };
  const sides = [
    { label: t('exercise.statement'), blocks: statementBlocks(exercise) },
    { label: t('solution.title'), blocks: [solution] },
  ].map((side) => (
    <Section key={side.label} title={side.label}>
      <MarkupView {...side} />
    </Section>
  ));

  if (!columns) {
    return (
      <PageBody>
        <ExerciseHeading exercise={exercise} />
        {sides}
      </PageBody>
    );
  }
  return (
    <View className={`${PAGE} flex-1 gap-4`}>
      <ExerciseHeading exercise={exercise} />
      <View className="flex-1 flex-row gap-4">
        {sides.map((side) => (
          <ScrollView
            key={side.key}
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="pb-6"
          >
            {side}
          </ScrollView>
        ))}
      </View>
    </View>
  );
}
