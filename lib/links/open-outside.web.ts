import { Linking } from 'react-native';

/** In a new tab: expo-linking would leave the app, and the exercise with it. */
export function openOutside(url: string): Promise<unknown> {
  return Linking.openURL(url);
}
