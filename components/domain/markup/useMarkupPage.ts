import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { showToast } from '@/components/ui/toasts';
import {
  type AppMessage,
  type MarkupBlock,
  type MarkupReport,
  type PageContent,
  readPageMessage,
} from '@/core/markup/protocol';
import { useFigures } from '@/hooks/catalogue/useFigures';
import { openOutside } from '@/lib/links/open-outside';

import type { EnlargedFigure } from './figure-page';
import type { FrameHandle } from './frame';
import { upcomingTexts } from './useUpcomingStatements';

type Reports = Record<string, MarkupReport>;

/** Whether one list only adds blocks to the other, so that no text has taken another's place. */
function isSameDocument(a: string[], b: string[]): boolean {
  const shared = a.filter((key) => b.includes(key)).length;
  return shared > 0 && shared === Math.min(a.length, b.length);
}

function usePageContent(blocks: MarkupBlock[]): PageContent {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const texts = {
    enlarge: t('markup.enlargeFigure'),
    loading: t('markup.figureLoading'),
    offline: t('markup.figureOffline'),
    missing: t('markup.figureMissing'),
    question: t('markup.question'),
  };
  return { blocks, fontScale, texts };
}

/** The app's side of the exchange with the markup page. */
export function useMarkupPage(blocks: MarkupBlock[], onEnlarge: (figure: EnlargedFigure) => void) {
  const { t } = useTranslation();
  const frame = useRef<FrameHandle>(null);
  const revision = useRef(0);
  // A page that loads again has lost everything, and is told it all again.
  const [loads, setLoads] = useState(0);
  const [height, setHeight] = useState(0);
  const [reports, setReports] = useState<Reports>();

  const keys = blocks.map((block) => block.key);
  if (reports && !isSameDocument(Object.keys(reports), keys)) setReports(undefined);

  const send = (message: AppMessage) => frame.current?.postMessage(JSON.stringify(message));

  // Callers build these afresh at each render; as JSON they change only when their content does.
  const content = JSON.stringify(usePageContent(blocks));
  const figureIds = Object.values(reports ?? {}).flatMap((report) => report.figureIds);
  const figures = JSON.stringify(useFigures(figureIds));

  // Sent before the app paints, so that the page works at the same time.
  useLayoutEffect(() => {
    revision.current += 1;
    if (loads > 0) send({ type: 'show', revision: revision.current, content: JSON.parse(content) });
  }, [content, loads]);

  useEffect(() => {
    if (loads > 0) send({ type: 'figures', figures: JSON.parse(figures) });
  }, [figures, loads]);

  const isIdle = blocks.length === 0;
  useEffect(() => {
    if (loads === 0 || !isIdle) return;
    const prepare = ({ sources }: { sources: string[] }) => send({ type: 'prepare', sources });
    prepare(upcomingTexts.getState());
    const stop = upcomingTexts.subscribe(prepare);
    return () => {
      stop();
      prepare({ sources: [] });
    };
  }, [isIdle, loads]);

  const receive = useCallback(
    (json: string) => {
      const message = readPageMessage(json);
      if (message?.type === 'ready') setLoads((count) => count + 1);
      if (message?.type === 'resized') setHeight(message.height);
      if (message?.type === 'enlarge') onEnlarge(message);
      if (message?.type === 'link')
        openOutside(message.url).catch(() => showToast({ message: t('markup.linkFailed') }));
      if (message?.type === 'drawn' && message.revision === revision.current) {
        setHeight(message.height);
        setReports(message.reports);
      }
    },
    [onEnlarge, t],
  );

  return { frame, receive, height, reports };
}
