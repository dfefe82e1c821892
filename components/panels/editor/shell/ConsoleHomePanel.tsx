import { Redirect, router } from 'expo-router';
import { View } from 'react-native';

import { Header } from '@/components/domain/screen/Header';
import { Screen } from '@/components/domain/screen/Screen';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useQueueCounts } from '@/hooks/editor/useQueueCounts';
import { sectionRoute } from '@/lib/editor/routes';

import { SECTIONS } from './sections';
import { useLayout } from './useLayout';

/** On a phone, this page stands for the side bar. */
export function ConsoleHomePanel() {
  const t = useEditorTexts();
  const counts = useQueueCounts();
  if (useLayout().sideBar) return <Redirect href={sectionRoute('exercises')} />;
  return (
    <Screen title={t('profile.console')} needsNetwork>
      <Header title={t('profile.console')} />
      <ScrollBody>
        {SECTIONS.map(({ name, icon }) => (
          <RowCard
            key={name}
            tile={{ accent: 'brand', icon }}
            title={t(`editor:sections.${name}`)}
            detail={t(`editor:sectionHints.${name}`)}
            onPress={() => router.navigate(sectionRoute(name))}
          >
            {!!counts[name] && (
              <View className="flex-row">
                <Badge
                  label={t('editor:shell.waiting', { count: counts[name] })}
                  accent="warning"
                />
              </View>
            )}
          </RowCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
