import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import page from '@/generated/markup-page.html';

export async function readPage(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(page).downloadAsync();
  return new File(localUri ?? uri).text();
}
