import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { MarkupBlock, MarkupReport } from '@/core/markup/protocol';

import type { EnlargedFigure } from './figure-page';
import { FigureViewer } from './FigureViewer';
import { MarkupFrame } from './MarkupFrame';
import { useMarkupPage } from './useMarkupPage';
import { usePageHtml } from './usePageHtml';

const SKELETON_HEIGHT = 160;

interface Props {
  /** With none, the view takes no room, and its page gets ready for the first text. */
  blocks: MarkupBlock[];
  /** Names the view for a screen reader. */
  label: string;
  /** Called once the current blocks are painted, with a report for each block's key. */
  onRendered?(reports: Record<string, MarkupReport>): void;
}

/** All the Markdown and formulas of a screen, in one page that takes its content's height. */
export function MarkupView({ blocks, label, onRendered }: Props) {
  const { t } = useTranslation();
  const screenHeight = useWindowDimensions().height;
  const [enlarged, setEnlarged] = useState<EnlargedFigure>();
  const { html, hasFailed, retry } = usePageHtml();
  const { frame, receive, height, reports } = useMarkupPage(blocks, setEnlarged);

  const announce = useEffectEvent(() => reports && onRendered?.(reports));
  useEffect(() => {
    const nextFrame = requestAnimationFrame(() => announce());
    return () => cancelAnimationFrame(nextFrame);
  }, [reports]);

  if (hasFailed && blocks.length > 0) {
    const action = { label: t('markup.retry'), onPress: retry };
    return <Notice icon="cloud-offline-outline" text={t('markup.unavailable')} action={action} />;
  }

  // Until it has drawn these blocks, the page lies unseen under the skeleton, at its final width.
  const unseen = {
    position: 'absolute',
    width: '100%',
    height: screenHeight,
    opacity: 0,
    pointerEvents: 'none',
  } as const;

  return (
    <View className="overflow-hidden">
      {!reports && blocks.length > 0 && <Skeleton label={label} height={SKELETON_HEIGHT} />}
      <View aria-hidden={!reports} collapsable={false} style={reports ? { height } : unseen}>
        {html !== undefined && (
          <MarkupFrame ref={frame} html={html} label={label} onMessage={receive} />
        )}
      </View>
      {enlarged && <FigureViewer figure={enlarged} onClose={() => setEnlarged(undefined)} />}
    </View>
  );
}
