import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/domain/forms/FormText';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { optionsOf } from '@/components/ui/options';
import { RadioList } from '@/components/ui/RadioList';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITS } from '@/core/limits';
import { REPORT_REASONS } from '@/core/schemas/report';
import type { ReportForm } from '@/hooks/exercise/useReport';
import { useField } from '@/hooks/useField';

export function ReportSheet({ control, send, isOpen, close }: ReportForm) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ control, name: 'reason' });
  return (
    <Sheet
      open={isOpen}
      title={t('report.title')}
      onClose={close}
      footer={<Button label={t('report.send')} busy={send.busy} onPress={send.run} />}
    >
      <FieldFrame label={t('report.reasonLabel')} labelHidden error={error}>
        <RadioList
          label={t('report.reasonLabel')}
          options={optionsOf(REPORT_REASONS, (reason) => t(`report.reason.${reason}`))}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
      <FormText
        control={control}
        name="comment"
        label={t('report.comment')}
        limit={LIMITS.commentLength}
        multiline
      />
    </Sheet>
  );
}
