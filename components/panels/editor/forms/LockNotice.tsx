import { Notice } from '@/components/ui/Notice';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Lock } from '@/hooks/editor/useLock';

export function LockNotice({ lock }: { lock: Lock | undefined }) {
  const t = useEditorTexts();
  return lock && <Notice icon="lock-closed" accent="brand" text={t(`editor:lock.${lock}`)} />;
}
