import { t } from 'i18next';

import { groupByExercise } from '@/core/editor/report-groups';
import { fetchReportPage } from '@/lib/firebase/editor/reports';

import { usePages } from './usePages';
import { useWrite } from './useWrite';

export function useReportGroups() {
  const pages = usePages(['reports'], fetchReportPage);
  return { ...pages, data: pages.data && groupByExercise(pages.data) };
}

export function useReportClosing(reportId: string) {
  return useWrite(async (server, state: 'resolved' | 'dismissed') => {
    await server.call('closeReport', { reportId, state });
    return t(`editor:reports.${state}`);
  });
}
