import { PagedList } from '@/components/panels/editor/lists/PagedList';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useReportGroups } from '@/hooks/editor/useReports';

import { ReportCard } from './ReportCard';

export function ReportsPanel() {
  const t = useEditorTexts();
  const groups = useReportGroups();
  return (
    <ConsolePage title={t('editor:sections.reports')} detail={t('editor:reports.order')}>
      <PagedList
        pages={groups}
        row={(group) => <ReportCard group={group} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('editor:reports.empty')}
            hint={t('editor:reports.emptyHint')}
          />
        }
      />
    </ConsolePage>
  );
}
