import { useEffect } from 'react';
import { create } from 'zustand';

import { readPage } from './read-page';

type Page = { html?: string; status: 'unread' | 'reading' | 'read' | 'failed' };

const usePage = create<Page>(() => ({ status: 'unread' }));

function load(): void {
  const { status } = usePage.getState();
  if (status === 'reading' || status === 'read') return;
  usePage.setState({ status: 'reading' });
  readPage().then(
    (html) => usePage.setState({ status: 'read', html }),
    () => usePage.setState({ status: 'failed' }),
  );
}

/** The markup page, read once for all screens: in a browser, the next one then opens offline. */
export function usePageHtml() {
  const { html, status } = usePage();
  useEffect(load, []);
  return { html, hasFailed: status === 'failed', retry: load };
}
