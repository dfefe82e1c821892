import { router } from 'expo-router';
import { t } from 'i18next';

import { type ContentKind, sectionRoute } from '@/lib/editor/routes';
import { deleteHandout } from '@/lib/firebase/editor/handouts';

import type { DraftState } from './useDraftForm';
import { useWrite } from './useWrite';

/** The server refuses to delete what students or other content depend on. */
export function useContentDeletion(kind: ContentKind, id: string, forms: DraftState[]) {
  return useWrite(
    async (server) => {
      if (kind === 'handout') await deleteHandout(server, id);
      else await server.call('deleteContent', { kind, id });
      forms.forEach((form) => form.discard());
      return t(`editor:${kind}.deleted`);
    },
    () => router.dismissTo(sectionRoute(`${kind}s`)),
  );
}
