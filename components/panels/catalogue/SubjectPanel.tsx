import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GradeHeader } from '@/components/domain/grade/GradeHeader';
import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Pending } from '@/components/domain/screen/Pending';
import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { Screen } from '@/components/domain/screen/Screen';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import type { TileProps } from '@/components/ui/Tile';
import { lessonsOf, splitByTrack } from '@/core/listing/lessons';
import type { Lesson } from '@/core/schemas/lesson';
import type { SubjectId } from '@/core/schemas/school';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useGrade } from '@/hooks/catalogue/useGrade';
import { useLessons } from '@/hooks/catalogue/useLessons';
import { useDoneCount } from '@/hooks/work/useWork';
import { lessonRoute } from '@/lib/links/routes';

function LessonRow({ lesson, tile }: { lesson: Lesson; tile: TileProps }) {
  const { t } = useTranslation();
  const total = lesson.exerciseIds.length;
  const done = useDoneCount(lesson.exerciseIds);
  const exercises = t('catalogue.exercises', { count: total });
  return (
    <RowCard
      tile={tile}
      title={lesson.title}
      detail={done > 0 ? `${exercises} · ${t('catalogue.done', { count: done })}` : exercises}
      onPress={() => router.navigate(lessonRoute(lesson.id))}
    >
      {done > 0 && <ProgressBar share={done / total} accent={lesson.subjectId} />}
    </RowCard>
  );
}

export function SubjectPanel({ subjectId }: { subjectId: SubjectId }) {
  const { t } = useTranslation();
  const { track } = useProfile();
  const load = useLessons(useGrade().grade);
  const lessons = lessonsOf(subjectId, load.data ?? []);
  const { forTrack, others } = splitByTrack(lessons, track);
  const title = t(`school.subject.${subjectId}`);

  return (
    <Screen title={title}>
      <GradeHeader title={title} />
      <ScrollBody refreshControl={<PullToRefresh />}>
        <Pending load={load} height={78} count={5} />
        {load.data && lessons.length === 0 && (
          <DeadEnd icon="library-outline" title={t('catalogue.noLessons')} />
        )}
        {forTrack.length > 0 && (
          <Section
            title={t('catalogue.forYourTrack')}
            aside={<Badge label={t(`school.track.${track}`)} />}
          >
            {forTrack.map((lesson, index) => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                tile={{ accent: subjectId, text: String(index + 1) }}
              />
            ))}
          </Section>
        )}
        {others.length > 0 && (
          <Section title={t('catalogue.otherLessons')}>
            {others.map((lesson) => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                tile={{ accent: 'muted', icon: 'book-outline' }}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
