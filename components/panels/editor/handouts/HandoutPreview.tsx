import { router } from 'expo-router';

import { HandoutCover } from '@/components/domain/handouts/HandoutCover';
import { RowCard } from '@/components/ui/RowCard';
import { type HandoutValues, shownExercises } from '@/core/editor/handout-form';
import type { MarkupReport } from '@/core/markup/protocol';
import type { Exercise } from '@/core/schemas/exercise';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useHandoutExercises } from '@/hooks/editor/useHandoutExercises';
import { exerciseRoute } from '@/lib/links/routes';

interface Props {
  handout: HandoutValues;
  exercises: Exercise[] | undefined;
  onRendered?(intro?: MarkupReport): void;
}

export function HandoutPreview({ handout, exercises = [], onRendered }: Props) {
  const t = useEditorTexts();
  const shown = shownExercises(handout, exercises);
  return (
    <>
      <HandoutCover
        handout={{ ...handout, title: handout.title.trim() || t('editor:form.untitled') }}
        done={0}
        total={shown.length}
        onRendered={(reports) => onRendered?.(reports.intro)}
      />
      {shown.map(({ id, subjectId, title, complexity }, index) => (
        <RowCard
          key={id}
          tile={{ accent: subjectId, text: String(index + 1) }}
          title={title}
          detail={t(`school.complexity.${complexity}`)}
          onPress={() => router.navigate(exerciseRoute(id))}
        />
      ))}
    </>
  );
}

export function SavedHandout({ handout }: Pick<Props, 'handout'>) {
  const exercises = useHandoutExercises(handout.exerciseIds).data;
  return <HandoutPreview handout={handout} exercises={exercises} />;
}
