import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDeletion } from '@/hooks/account/useDeletion';

export function DeletionSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { word, setWord, confirmed, erase } = useDeletion();
  return (
    <Sheet
      open={open}
      title={t('deletion.title')}
      onClose={() => {
        setWord('');
        onClose();
      }}
      footer={
        <Button
          variant="danger"
          label={t('deletion.confirm')}
          disabled={!confirmed}
          busy={erase.busy}
          onPress={erase.run}
        />
      }
    >
      <Text>{t('deletion.warning')}</Text>
      <TextField
        label={t('deletion.prompt')}
        value={word}
        onChangeText={setWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
