import { MarkupView } from '@/components/domain/markup/MarkupView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { cribSource } from '@/core/editor/crib';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

export function CribSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  const t = useEditorTexts();
  const title = t('editor:crib.title');
  const source = cribSource((topic) => t(`editor:crib.${topic}`));
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <Text tone="muted">{t('editor:crib.hint')}</Text>
      <MarkupView label={title} blocks={[{ key: 'crib', source, look: 'plain' }]} />
    </Sheet>
  );
}
