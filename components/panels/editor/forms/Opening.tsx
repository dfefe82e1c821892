import type { ReactNode } from 'react';

import { MissingPage } from '@/components/panels/editor/shell/MissingPage';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { type FetchContent, type Opened, useOpened } from '@/hooks/editor/useOpened';
import { type ContentKind, NEW, sectionRoute } from '@/lib/editor/routes';

interface Props<T> {
  kind: ContentKind;
  id: string;
  fetch: FetchContent<T>;
  children(opened: Opened<T>): ReactNode;
}

/** Shows a form once its content and its draft have both been read. */
export function Opening<T>({ kind, id, fetch, children }: Props<T>) {
  const t = useEditorTexts();
  const load = useOpened(kind, id, fetch);
  if (load.data) return children(load.data);
  const title = t(`editor:${kind}.${id === NEW ? 'new' : 'edit'}`);
  return <MissingPage title={title} back={sectionRoute(`${kind}s`)} load={load} />;
}
