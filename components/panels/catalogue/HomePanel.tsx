import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GradeHeader } from '@/components/domain/grade/GradeHeader';
import { HandoutRow } from '@/components/domain/handouts/HandoutRow';
import { Pending } from '@/components/domain/screen/Pending';
import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { Screen } from '@/components/domain/screen/Screen';
import { SUBJECT_ICONS } from '@/components/domain/subject-icons';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useGrade } from '@/hooks/catalogue/useGrade';
import { useSubjects } from '@/hooks/catalogue/useLessons';
import { useHandouts } from '@/hooks/handouts/useHandouts';

import { ResumeRow } from './ResumeRow';

const RECENT_HANDOUTS = 3;

export function HomePanel() {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { grade, visiting } = useGrade();
  const subjects = useSubjects(grade);
  const handouts = useHandouts(grade, RECENT_HANDOUTS).data ?? [];

  return (
    <Screen title={t('home.title')} inTabs>
      <GradeHeader title={t('home.greeting', { name: displayName })} large />
      <ScrollBody refreshControl={<PullToRefresh />}>
        <ResumeRow grade={grade} />
        {subjects.data?.length === 0 ? (
          <EmptyState
            icon="library-outline"
            title={
              visiting
                ? t('home.emptyVisited', { grade: t(`school.grade.${grade}`) })
                : t('home.empty')
            }
            hint={t('home.emptyHint')}
          />
        ) : (
          <Section title={t('home.subjects')}>
            <Pending load={subjects} height={78} />
            {subjects.data?.map(({ id, lessonCount, exerciseCount }) => (
              <RowCard
                key={id}
                tile={{ accent: id, icon: SUBJECT_ICONS[id] }}
                title={t(`school.subject.${id}`)}
                detail={[
                  t('catalogue.lessons', { count: lessonCount }),
                  t('catalogue.exercises', { count: exerciseCount }),
                ].join(' · ')}
                onPress={() => router.navigate(`/subject/${id}`)}
              />
            ))}
          </Section>
        )}
        {handouts.length > 0 && (
          <Section title={t('home.newHandouts')}>
            {handouts.map((handout) => (
              <HandoutRow key={handout.id} handout={handout} />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
