import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { GestureRoot } from '@/components/ui/GestureRoot';
import { fonts } from '@/constants/design';
import { useSession } from '@/hooks/account/useSession';
import { pressWithSpace } from '@/lib/device/space-key';

import { STACK_OPTIONS } from './stack-options';

/** Holds the splash until the phone has said who is signed in, so that no wrong screen flashes. */
export function RootShell() {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts({
    [fonts.regular]: Figtree_400Regular,
    [fonts.strong]: Figtree_600SemiBold,
  });
  const ready = status !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(() => pressWithSpace(), []);

  if (!ready) return null;
  return (
    <GestureRoot>
      <StatusBar style="dark" />
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'none' }} />
    </GestureRoot>
  );
}
