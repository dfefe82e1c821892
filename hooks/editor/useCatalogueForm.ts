import { router } from 'expo-router';
import { t } from 'i18next';

import type { FormModel } from '@/core/editor/form-values';
import { sectionRoute } from '@/lib/editor/routes';
import type { Server } from '@/lib/firebase/server';

import { useDraftForm } from './useDraftForm';
import { useLock } from './useLock';
import type { Opened } from './useOpened';
import { useWrite } from './useWrite';

interface Options<Values extends { baseVersion: string }, Input> {
  kind: 'subject' | 'lesson';
  model: FormModel<Values, Input>;
  opened: Opened<{ ownerUid: string | null }>;
  saved: Values;
  /** Returns the new version. */
  write(server: Server, input: Input): Promise<string>;
  /** The route of the list that shows it, where its section has several. */
  listOf?(values: Values): string;
}

/** The short form of a subject or a lesson, which returns to its list once saved. */
export function useCatalogueForm<Values extends { baseVersion: string }, Input>(
  options: Options<Values, Input>,
) {
  const { kind, model, opened, saved, write, listOf } = options;
  const form = useDraftForm(model, saved, opened.drafts);
  const lock = useLock(opened.stored);
  const back = listOf?.(form.values) ?? sectionRoute(`${kind}s`);
  const save = useWrite(
    async (server) => {
      const checked = await form.check();
      if (!checked) return undefined;
      checked.markSaved({ baseVersion: await write(server, checked.input) } as Partial<Values>);
      opened.drafts.markCreated();
      return t(`editor:${kind}.saved`);
    },
    () => router.dismissTo(back),
  );
  return { form, page: { kind, opened, lock, back, forms: [form], save: lock ? undefined : save } };
}
