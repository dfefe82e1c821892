import { Share } from 'react-native';

import type { ShareOutcome } from './share-outcome';

/** Android reports every share as made, even a dismissed one. */
export async function openShareSheet(message: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
