import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';

import { ExerciseCard } from '@/components/domain/exercise/ExerciseCard';
import { GradeBadge } from '@/components/domain/grade/GradeBadge';
import { CardList } from '@/components/domain/listing/CardList';
import { ListControls } from '@/components/domain/listing/ListControls';
import { NothingMatches } from '@/components/domain/listing/NothingMatches';
import { useUpcomingStatements } from '@/components/domain/markup/useUpcomingStatements';
import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Header } from '@/components/domain/screen/Header';
import { Pending } from '@/components/domain/screen/Pending';
import { Screen } from '@/components/domain/screen/Screen';
import { Text } from '@/components/ui/Text';
import { SORTS } from '@/core/listing/sorts';
import type { Exercise } from '@/core/schemas/exercise';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useLessonList } from '@/hooks/catalogue/useLessonList';
import { useLesson } from '@/hooks/catalogue/useLessons';
import { useWarmExercisePage } from '@/hooks/exercise/useWarmExercisePage';
import { useDoneCount } from '@/hooks/work/useWork';

const renderCard: ListRenderItem<Exercise> = ({ item }) => <ExerciseCard exercise={item} />;

function Tally({ exercises }: { exercises: Exercise[] }) {
  const { t } = useTranslation();
  const count = exercises.length;
  const done = useDoneCount(exercises.map(({ id }) => id));
  return (
    <Text size="caption" tone="muted" className="min-h-[30px] pb-3">
      {count > 0 &&
        `${t('catalogue.exercises', { count })} · ${t('catalogue.done', { count: done })}`}
    </Text>
  );
}

export function LessonPanel({ id }: { id: string }) {
  const { t } = useTranslation();
  const { grade } = useProfile();
  const lesson = useLesson(id).data;
  const { all, total, shown, controls } = useLessonList(id);
  const title = lesson?.title ?? t('catalogue.lesson');
  useWarmExercisePage(total > 0);
  useUpcomingStatements(shown);

  function emptyState() {
    if (!all.data) return <Pending load={all} height={87} count={5} />;
    if (total > 0) return <NothingMatches setFilters={controls.setFilters} />;
    if (lesson === null)
      return <DeadEnd title={t('catalogue.lessonNotFound')} hint={t('catalogue.goneHint')} />;
    return <DeadEnd icon="library-outline" title={t('catalogue.emptyLesson')} />;
  }

  return (
    <Screen title={title}>
      <Header title={title}>
        {lesson && lesson.grade !== grade && <GradeBadge grade={lesson.grade} />}
      </Header>
      {(all.data ? total > 0 : !all.failure) && <ListControls {...controls} sorts={SORTS} />}
      <CardList
        request={[controls.filters, controls.sort]}
        data={shown}
        renderItem={renderCard}
        ListHeaderComponent={<Tally exercises={shown} />}
        ListEmptyComponent={emptyState()}
      />
    </Screen>
  );
}
