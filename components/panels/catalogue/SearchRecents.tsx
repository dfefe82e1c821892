import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ExerciseCard } from '@/components/domain/exercise/ExerciseCard';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useChosenExercises } from '@/hooks/catalogue/useChosenExercises';
import { useWarmExercisePage } from '@/hooks/exercise/useWarmExercisePage';
import { useRefresh } from '@/hooks/useRefresh';

/** To one line of a small phone. */
const shorten = (text: string) => text.replace(/^(.{26}).{2,}$/u, '$1…');

/** What the search tab offers with an empty box, or with no network. */
export function SearchRecents({
  offline,
  onSearch,
}: {
  offline: boolean;
  onSearch(text: string): void;
}) {
  const { t } = useTranslation();
  const { searches, exerciseIds } = useStore(useAccount().recents.store);
  const exercises = useChosenExercises(exerciseIds).data ?? [];
  const hasRecents = searches.length + exercises.length > 0;
  const retry = { label: t('common.retry'), onPress: useRefresh().run };
  useWarmExercisePage(exercises.length > 0);

  return (
    <ScrollBody>
      {offline && hasRecents && (
        <Notice icon="cloud-offline-outline" text={t('search.offline')} action={retry} />
      )}
      {offline && !hasRecents && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('search.offline')}
          hint={t('search.offlineHint')}
          action={retry}
        />
      )}
      {!offline && !hasRecents && (
        <EmptyState icon="search" title={t('search.start')} hint={t('search.startHint')} />
      )}
      {searches.length > 0 && (
        <Section title={t('search.recentSearches')}>
          <View className="flex-row flex-wrap gap-2">
            {searches.map((text) => (
              <Chip
                key={text}
                icon="time-outline"
                label={shorten(text)}
                spoken={text}
                onPress={() => onSearch(text)}
              />
            ))}
          </View>
        </Section>
      )}
      {exercises.length > 0 && (
        <Section title={t('search.recentExercises')}>
          {exercises.map((exercise) => (
            <ExerciseCard key={exercise.id} exercise={exercise} />
          ))}
        </Section>
      )}
    </ScrollBody>
  );
}
