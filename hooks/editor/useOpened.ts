import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAccount, useProfile } from '@/hooks/account/AccountProvider';
import { type Load, useLoad } from '@/hooks/useLoad';
import { type Drafts, openDrafts } from '@/lib/editor/drafts';
import { type ContentKind, NEW } from '@/lib/editor/routes';
import type { Server } from '@/lib/firebase/server';

import { editorQuery } from './editor-queries';

/** All that a form opens with. */
export interface Opened<T> {
  id: string;
  /** Null until it is first saved. */
  stored: T | null;
  drafts: Drafts;
  /** What a new one starts with. */
  start: object;
}

export type FetchContent<T> = (server: Server, id: string) => Promise<T | null>;

/** Null when there is nothing at this address, on the server or on this device. */
export function useOpened<T>(
  kind: ContentKind,
  routeId: string,
  fetch: FetchContent<T>,
): Load<Opened<T> | null> {
  const { server, storage } = useAccount();
  const { grade } = useProfile();
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  // The address takes the real id at the first save, and the form must stay as it is.
  const [openedAs] = useState(routeId);
  const [drafts, setDrafts] = useState<Drafts>();
  useEffect(() => {
    void openDrafts(storage, kind, openedAs).then(setDrafts);
  }, [storage, kind, openedAs]);

  const id = drafts?.id ?? '';
  const { data: stored, ...load } = useLoad<T | null, unknown[]>(
    {
      ...editorQuery(kind, id),
      ...(drafts?.isFresh && { initialData: null, staleTime: Infinity }),
      queryFn: () => fetch(server, id),
    },
    drafts !== undefined,
  );

  const [wasStored, setWasStored] = useState(false);
  if (stored && !wasStored) setWasStored(true);
  useEffect(() => {
    if (!wasStored || openedAs !== NEW) return;
    drafts?.markCreated();
    navigation.setParams({ id });
  }, [wasStored, openedAs, drafts, navigation, id]);

  if (!drafts || stored === undefined) return { ...load, data: undefined };
  const hasForm = stored || wasStored || openedAs === NEW || Object.keys(drafts.found).length > 0;
  const start = { grade, ...drafts.start };
  return { ...load, data: hasForm ? { id, stored, drafts, start } : null };
}
