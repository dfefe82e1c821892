import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import { reportInputSchema, type ReportReason } from '@/core/schemas/report';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';

export type ReportForm = ReturnType<typeof useReport>;

/** What was typed stays through a failure or a closed sheet, until it is sent. */
export function useReport(exerciseId: string, reason?: ReportReason) {
  const { t } = useTranslation();
  const { server } = useAccount();
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { exerciseId, reason, comment: '' },
  });

  const send = useAction(
    handleSubmit(async (report) => {
      await server.call('submitReport', report);
      setOpen(false);
      reset();
      showToast({ message: t('report.thanks') });
    }),
  );

  return { control, send, isOpen, open: () => setOpen(true), close: () => setOpen(false) };
}
