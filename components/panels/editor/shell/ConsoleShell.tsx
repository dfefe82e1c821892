import { Stack } from 'expo-router';
import { View } from 'react-native';

import { STACK_OPTIONS } from '@/components/panels/shell/stack-options';

import { SideBar } from './SideBar';
import { useLayout } from './useLayout';

export function ConsoleShell() {
  const { sideBar } = useLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {sideBar && <SideBar />}
      <View className="flex-1">
        <Stack screenOptions={STACK_OPTIONS} />
      </View>
    </View>
  );
}
