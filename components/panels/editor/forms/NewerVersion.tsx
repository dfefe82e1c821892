import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import type { DraftState } from '@/hooks/editor/useDraftForm';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

/** Shows the version that was saved elsewhere, before the editor chooses which one stands. */
export function NewerVersion({ forms, children }: { forms: DraftState[]; children: ReactNode }) {
  const t = useEditorTexts();
  const [open, setOpen] = useState(false);

  function keepMine(): void {
    forms.forEach((form) => form.keepMine());
    showToast({ message: t('editor:newer.kept') });
  }

  return (
    <>
      <Notice
        icon="git-compare-outline"
        text={t('editor:newer.notice')}
        action={{ label: t('editor:newer.show'), onPress: () => setOpen(true) }}
      />
      <Sheet
        open={open}
        title={t('editor:newer.title')}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button label={t('editor:newer.keepMine')} onPress={keepMine} />
            <Button
              variant="link"
              label={t('editor:newer.take')}
              onPress={() => forms.forEach((form) => form.discard())}
            />
          </>
        }
      >
        <Text tone="muted">{t('editor:newer.hint')}</Text>
        {children}
      </Sheet>
    </>
  );
}
