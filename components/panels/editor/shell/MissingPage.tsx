import { router } from 'expo-router';

import { Pending } from '@/components/domain/screen/Pending';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Load } from '@/hooks/useLoad';

import { ConsolePage } from './ConsolePage';
import { PageBody } from './PageBody';

/** Stands in for a page whose content is on its way, could not be read, or is gone. */
export function MissingPage(props: { title: string; back: string; load: Load<unknown> }) {
  const { title, back, load } = props;
  const t = useEditorTexts();
  const action = { label: t('editor:shell.backToList'), onPress: () => router.dismissTo(back) };
  return (
    <ConsolePage title={title} detail="" back={back}>
      <PageBody>
        <Pending load={load} height={120} />
        {load.data === null && (
          <EmptyState icon="compass-outline" title={t('failure.not-found')} action={action} />
        )}
      </PageBody>
    </ConsolePage>
  );
}
