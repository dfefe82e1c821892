import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapLightly(): void {
  // Many cheap phones have no motor for it.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
