import { router } from 'expo-router';
import { useState } from 'react';

import { VerdictNotice } from '@/components/panels/editor/queues/VerdictNotice';
import { Notice } from '@/components/ui/Notice';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { ExerciseEditor } from '@/hooks/editor/useExerciseEditor';
import { useVerdict } from '@/hooks/editor/useVerdict';
import { itemRoute, NEW } from '@/lib/editor/routes';

/** Where the solution's verdict stands, and the step that usually follows a save. */
export function ExerciseNotices({ editor }: { editor: ExerciseEditor }) {
  const { stored, tab, exercise, solution, voided, save } = editor;
  const t = useEditorTexts();
  const verdict = useVerdict();
  const [wasNew] = useState(stored === null);
  const [wasVoided, setWasVoided] = useState(false);
  if (voided && !wasVoided) setWasVoided(true);

  if (voided) return <Notice icon="time-outline" text={t('editor:verdict.willBeVoided')} />;
  if (!stored || exercise.unsaved || solution.unsaved || save.busy) return null;
  const status = stored.solution?.status;
  return (
    <>
      {wasNew && (
        <Notice
          icon="checkmark-circle"
          accent="success"
          text={t('editor:exercise.created')}
          action={{
            label: t('editor:exercise.next'),
            onPress: () => router.replace(itemRoute('exercises', NEW)),
          }}
        />
      )}
      {status === 'pending' && (tab === 'solution' || wasVoided) && (
        <Notice
          icon="time-outline"
          text={t('editor:verdict.pending')}
          action={{
            label: t(verdict.busy ? 'editor:tools.sending' : 'editor:verify.action'),
            onPress: () => verdict.run(stored),
          }}
        />
      )}
      {tab === 'solution' && status === 'verified' && <VerdictNotice solution={stored.solution} />}
    </>
  );
}
