import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useContentDeletion } from '@/hooks/editor/useContentDeletion';
import type { DraftState } from '@/hooks/editor/useDraftForm';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { ContentKind } from '@/lib/editor/routes';

interface AskingProps {
  icon: IconName;
  label: string;
  warning: string;
  confirm: string;
  busy?: boolean;
  onConfirm(): void;
}

function AskingButton({ icon, label, warning, confirm, busy, onConfirm }: AskingProps) {
  const [open, setOpen] = useState(false);

  function goAhead(): void {
    setOpen(false);
    onConfirm();
  }

  return (
    <View>
      <Button variant="quiet" icon={icon} label={label} busy={busy} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        footer={<Button variant="danger" label={confirm} onPress={goAhead} />}
      >
        <Text>{warning}</Text>
      </Sheet>
    </View>
  );
}

interface Props {
  kind: ContentKind;
  id: string;
  forms: DraftState[];
  deletable: boolean;
}

/** The two ways to lose something, each behind a question. */
export function FormEnd({ kind, id, forms, deletable }: Props) {
  const t = useEditorTexts();
  const deletion = useContentDeletion(kind, id, forms);
  return (
    <View className="flex-row flex-wrap gap-x-6">
      {deletable && (
        <AskingButton
          icon="trash-outline"
          label={t(`editor:${kind}.delete`)}
          warning={t(`editor:${kind}.deleteWarning`)}
          confirm={t('editor:form.confirmDelete')}
          busy={deletion.busy}
          onConfirm={deletion.run}
        />
      )}
      {forms.some((form) => form.unsaved) && (
        <AskingButton
          icon="arrow-undo-outline"
          label={t('editor:form.discard')}
          warning={t('editor:form.discardWarning')}
          confirm={t('editor:form.confirmDiscard')}
          onConfirm={() => forms.forEach((form) => form.discard())}
        />
      )}
    </View>
  );
}
