import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { passOn } from '@/lib/editor/drafts';
import { type ContentKind, itemRoute, NEW } from '@/lib/editor/routes';

/** Opens an empty form, with the values of `start` filled in. */
export function NewButton({ kind, start }: { kind: ContentKind; start?: object }) {
  const t = useEditorTexts();
  const { storage } = useAccount();

  async function open(): Promise<void> {
    if (start) await passOn(storage, kind, start);
    router.navigate(itemRoute(`${kind}s`, NEW));
  }

  return <Button icon="add" label={t(`editor:${kind}.new`)} onPress={open} className="grow px-5" />;
}
