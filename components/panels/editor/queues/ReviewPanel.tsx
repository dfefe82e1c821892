import { router } from 'expo-router';

import { placeName } from '@/components/domain/place-name';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { MissingPage } from '@/components/panels/editor/shell/MissingPage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { WholeExercise } from '@/core/editor/exercise-form';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useReview, useSolvedExercise } from '@/hooks/editor/useReview';
import { correctionRoute, sectionRoute } from '@/lib/editor/routes';

import { SideBySide } from './SideBySide';
import { VerdictNotice } from './VerdictNotice';

const QUEUE = sectionRoute('verify');

function Review({ latest }: { latest: WholeExercise }) {
  const t = useEditorTexts();
  const { shown, changed, showLatest, verify } = useReview(latest, () => router.dismissTo(QUEUE));
  const { exercise, solution } = shown;
  return (
    <ConsolePage
      title={t('editor:verify.title')}
      detail={placeName(exercise)}
      back={QUEUE}
      actions={
        <>
          <IconButton
            icon="create-outline"
            tone="brand"
            label={t('editor:exercise.open')}
            onPress={() => router.navigate(correctionRoute(exercise.id, 'verify', 'solution'))}
          />
          <Button
            icon="shield-checkmark"
            label={t('editor:verify.action')}
            disabled={changed || solution?.status !== 'pending'}
            busy={verify.busy}
            onPress={verify.run}
            className="grow md:px-5"
          />
        </>
      }
      notice={
        changed ? (
          <Notice
            icon="git-compare-outline"
            text={t('editor:verify.changed')}
            action={{ label: t('editor:verify.readAgain'), onPress: showLatest }}
          />
        ) : (
          <VerdictNotice solution={solution} />
        )
      }
    >
      <SideBySide exercise={exercise} solutionText={solution?.text ?? ''} />
    </ConsolePage>
  );
}

export function ReviewPanel({ id }: { id: string }) {
  const t = useEditorTexts();
  const load = useSolvedExercise(id);
  if (load.data) return <Review latest={load.data} />;
  return <MissingPage title={t('editor:verify.title')} back={QUEUE} load={load} />;
}
