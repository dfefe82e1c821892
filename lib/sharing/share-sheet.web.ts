import { setStringAsync } from 'expo-clipboard';

import type { ShareOutcome } from './share-outcome';

export async function openShareSheet(message: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text: message });
    return 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
    // This browser has no share sheet.
    if (await setStringAsync(message)) return 'copied';
    throw error;
  }
}
