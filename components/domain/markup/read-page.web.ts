import { Asset } from 'expo-asset';

import page from '@/generated/markup-page.html';

export async function readPage(): Promise<string> {
  const response = await fetch(Asset.fromModule(page).uri);
  if (!response.ok) throw new Error(`The markup page answered ${response.status}.`);
  return response.text();
}
