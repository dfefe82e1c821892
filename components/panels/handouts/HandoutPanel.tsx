import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HandoutCover } from '@/components/domain/handouts/HandoutCover';
import { useUpcomingStatements } from '@/components/domain/markup/useUpcomingStatements';
import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Header } from '@/components/domain/screen/Header';
import { Pending } from '@/components/domain/screen/Pending';
import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { Screen } from '@/components/domain/screen/Screen';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isDone } from '@/core/work/progress';
import { useWarmExercisePage } from '@/hooks/exercise/useWarmExercisePage';
import { useHandout } from '@/hooks/handouts/useHandouts';
import { useWork } from '@/hooks/work/useWork';
import { exerciseRoute } from '@/lib/links/routes';

export function HandoutPanel({ id }: { id: string }) {
  const { t } = useTranslation();
  const load = useHandout(id);
  const { handout, exercises = [] } = load.data ?? {};
  const remaining = useWork((work) => exercises.filter((each) => !isDone(work, each.id)));
  const [next] = remaining;
  const total = exercises.length;
  const open = (exerciseId: string) => router.navigate(exerciseRoute(exerciseId, id));
  useWarmExercisePage(total > 0);
  useUpcomingStatements(remaining);

  return (
    <Screen
      title={handout?.title ?? t('handouts.one')}
      footer={
        next && (
          <BottomBar>
            <Button label={t('handouts.resume')} onPress={() => open(next.id)} />
          </BottomBar>
        )
      }
    >
      <Header title={t('handouts.one')} />
      <ScrollBody refreshControl={<PullToRefresh />}>
        <Pending load={load} height={170} count={2} />
        {load.data === null && (
          <DeadEnd title={t('handouts.notFound')} hint={t('catalogue.goneHint')} />
        )}
        {handout && (
          <HandoutCover handout={handout} done={total - remaining.length} total={total} />
        )}
        {handout && total === 0 && (
          <DeadEnd icon="albums-outline" title={t('handouts.noExercises')} />
        )}
        {total > 0 && !next && (
          <Notice icon="checkmark-circle" accent="success" text={t('handouts.finished')} />
        )}
        {exercises.map((exercise, index) => {
          const complexity = t(`school.complexity.${exercise.complexity}`);
          const done = !remaining.includes(exercise);
          return (
            <RowCard
              key={exercise.id}
              tile={
                done
                  ? { accent: 'success', icon: 'checkmark' }
                  : { accent: exercise.subjectId, text: String(index + 1) }
              }
              title={exercise.title}
              detail={done ? `${complexity} · ${t('exercise.done')}` : complexity}
              onPress={() => open(exercise.id)}
            />
          );
        })}
      </ScrollBody>
    </Screen>
  );
}
