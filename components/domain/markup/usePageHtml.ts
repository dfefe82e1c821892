import { useEffect } from 'react';
import { create } from 'zustand';

import { SECOND } from '@/core/time';

import { readPage } from './read-page';

const RETRY_AFTER = 5 * SECOND;

const usePage = create<{ html?: string; failures: number }>(() => ({ failures: 0 }));

let reading: Promise<void> | undefined;

function load(): void {
  reading ??= readPage().then(
    (html) => usePage.setState({ html, failures: 0 }),
    () => {
      reading = undefined;
      usePage.setState(({ failures }) => ({ failures: failures + 1 }));
    },
  );
}

/** The markup page, read once for all screens: in a browser, the next one then opens offline. */
export function usePageHtml() {
  const { html, failures } = usePage();
  useEffect(load, []);
  useEffect(() => {
    if (failures === 0) return;
    const nextTry = setTimeout(load, RETRY_AFTER);
    return () => clearTimeout(nextTry);
  }, [failures]);
  return { html, hasFailed: failures > 0, retry: load };
}
