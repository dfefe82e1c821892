import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GradeHeader } from '@/components/domain/grade/GradeHeader';
import { HandoutRow } from '@/components/domain/handouts/HandoutRow';
import { Pending } from '@/components/domain/screen/Pending';
import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { Screen } from '@/components/domain/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useGrade } from '@/hooks/catalogue/useGrade';
import { useHandoutsBySubject } from '@/hooks/handouts/useHandouts';

export function HandoutsPanel() {
  const { t } = useTranslation();
  const { grade } = useGrade();
  const load = useHandoutsBySubject(grade);
  return (
    <Screen title={t('handouts.title')} inTabs>
      <GradeHeader title={t('handouts.title')} large />
      <ScrollBody refreshControl={<PullToRefresh />}>
        <Pending load={load} height={85} />
        {load.data?.length === 0 && (
          <EmptyState
            icon="albums-outline"
            title={t('handouts.empty', { grade: t(`school.grade.${grade}`) })}
            hint={t('handouts.emptyHint')}
            action={{ label: t('handouts.browse'), onPress: () => router.navigate('/') }}
          />
        )}
        {load.data?.map(({ subjectId, handouts }) => (
          <Section key={subjectId} title={t(`school.subject.${subjectId}`)}>
            {handouts.map((handout) => (
              <HandoutRow key={handout.id} handout={handout} />
            ))}
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
