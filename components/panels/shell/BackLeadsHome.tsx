import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A page reached through sign-in has none under it, so Android's Back would leave the app. */
export function BackLeadsHome() {
  const atHome = usePathname() === '/';
  useEffect(() => {
    if (atHome || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      router.replace('/');
      return true;
    });
    return () => listener.remove();
  }, [atHome]);
  return null;
}
