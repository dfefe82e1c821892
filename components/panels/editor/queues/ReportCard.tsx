import { View } from 'react-native';

import { ExerciseRow } from '@/components/panels/editor/lists/ExerciseRow';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { ReportGroup } from '@/core/editor/report-groups';
import type { Report, ReportReason } from '@/core/schemas/report';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useReportClosing } from '@/hooks/editor/useReports';
import { correctionRoute, type ExerciseTab } from '@/lib/editor/routes';

const TAB_OF_REASON: Partial<Record<ReportReason, ExerciseTab>> = {
  wrong_solution: 'solution',
  broken_resource: 'resources',
};

function ReportLine({ report }: { report: Report }) {
  const t = useEditorTexts();
  const { run, busy } = useReportClosing(report.id);
  const reason = t(`report.reason.${report.reason}`);
  return (
    <View
      role="group"
      aria-label={reason}
      aria-busy={busy}
      className={`mx-3 flex-row flex-wrap items-center gap-x-4 gap-y-2 border-t border-border py-3 ${busy ? 'opacity-50' : ''}`}
    >
      <View className="shrink grow basis-64 gap-0.5">
        <Text strong>{reason}</Text>
        {!!report.comment && <Text selectable>{report.comment}</Text>}
        <Text size="caption" tone="muted">
          {t('editor:reports.sentOn', { date: new Date(report.createdAt) })}
        </Text>
      </View>
      <View className="shrink flex-row gap-2">
        <Chip
          variant="tinted"
          icon="checkmark"
          label={t('editor:reports.resolve')}
          disabled={busy}
          onPress={() => run('resolved')}
        />
        <Chip
          label={t('editor:reports.dismiss')}
          disabled={busy}
          onPress={() => run('dismissed')}
        />
      </View>
    </View>
  );
}

/** An exercise and what students said of it. It opens where its oldest report points. */
export function ReportCard({ group: { id, exercise, reports } }: { group: ReportGroup }) {
  const lines = reports.map((report) => <ReportLine key={report.id} report={report} />);
  if (!exercise) return lines;
  const tab = TAB_OF_REASON[reports[0]?.reason ?? 'other'] ?? 'statement';
  return (
    <ExerciseRow exercise={exercise} route={correctionRoute(id, 'reports', tab)}>
      {lines}
    </ExerciseRow>
  );
}
