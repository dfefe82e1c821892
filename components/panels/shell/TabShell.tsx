import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TABS = [
  { name: 'index', icon: 'home', title: 'home.title' },
  { name: 'search', icon: 'search', title: 'search.title' },
  { name: 'handouts', icon: 'albums', title: 'handouts.title' },
  { name: 'profile', icon: 'person', title: 'profile.title' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {TABS.map(({ name, icon, title }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'brand' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text size="caption" strong={selected} tone={tone} maxFontSizeMultiplier={1.2}>
                {t(title)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TabShell() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
