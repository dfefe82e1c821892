import { router, usePathname } from 'expo-router';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useQueueCounts } from '@/hooks/editor/useQueueCounts';
import { sectionRoute } from '@/lib/editor/routes';

import { SECTIONS } from './sections';

interface EntryProps {
  icon: IconName;
  label: string;
  route: string;
  current?: boolean;
  count?: number;
}

function Entry({ icon, label, route, current, count }: EntryProps) {
  const tone = current ? 'brand' : 'plain';
  return (
    <Pressable
      role="button"
      aria-current={current ? 'page' : undefined}
      onPress={() => router.dismissTo(route)}
      className={`min-h-touch flex-row items-center gap-2.5 rounded-field px-2.5 active:opacity-70 ${current ? 'bg-brand-tint' : ''}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text strong={current} tone={tone} className="flex-1">
        {label}
      </Text>
      {!!count && <Badge label={String(count)} accent="warning" />}
    </Pressable>
  );
}

export function SideBar() {
  const t = useEditorTexts();
  const { top, left, bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  const counts = useQueueCounts();
  return (
    <View
      role="navigation"
      aria-label={t('profile.console')}
      className="border-r border-border bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingBottom: bottom }}
    >
      <ScrollView className="w-[216px]" contentContainerClassName="grow gap-0.5 px-3 py-5">
        <View className="mb-4 flex-row items-center gap-3">
          <Mark size={34} />
          <Text strong size="title">
            Leerna
          </Text>
        </View>
        {SECTIONS.map(({ name, icon }) => (
          <Entry
            key={name}
            icon={icon}
            label={t(`editor:sections.${name}`)}
            route={sectionRoute(name)}
            current={pathname.startsWith(sectionRoute(name))}
            count={counts[name]}
          />
        ))}
        <View className="grow" />
        <Entry icon="arrow-back" label={t('editor:shell.studentSpace')} route="/" />
      </ScrollView>
    </View>
  );
}
