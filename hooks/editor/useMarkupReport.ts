import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { Failure } from '@/core/failure';
import type { MarkupReport } from '@/core/markup/protocol';
import { SECOND } from '@/core/time';

/** Past this, the preview's page is taken not to have loaded. */
const PATIENCE = 10 * SECOND;

/** What the preview found in a text. It answers a moment after the typing. */
export function useMarkupReport(source: string) {
  const [drawn] = useState(() =>
    createStore<{ source?: string; report?: MarkupReport }>(() => ({})),
  );

  function whenDrawn(): Promise<void> {
    return new Promise((resolve, reject) => {
      const stop = drawn.subscribe((state) => state.source === source && resolve());
      setTimeout(() => {
        stop();
        reject(new Failure('unreachable'));
      }, PATIENCE);
    });
  }

  return {
    report: useStore(drawn).report,
    onRendered: (report?: MarkupReport) => drawn.setState({ source, report }),
    async hasProblems(): Promise<boolean> {
      if (!source.trim()) return false;
      if (drawn.getState().source !== source) await whenDrawn();
      return drawn.getState().report?.problems.length !== 0;
    },
  };
}
