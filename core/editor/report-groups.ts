import type { Exercise } from '@/core/schemas/exercise';
import type { Report } from '@/core/schemas/report';

export type OpenReport = Report & { exercise?: Exercise };

export interface ReportGroup {
  /** The exercise's id. */
  id: string;
  exercise?: Exercise;
  reports: Report[];
}

/** One group for each exercise, where its first report stood. */
export function groupByExercise(reports: OpenReport[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const { exercise, ...report } of reports) {
    const id = report.exerciseId;
    groups.set(id, { id, exercise, reports: [...(groups.get(id)?.reports ?? []), report] });
  }
  return [...groups.values()];
}
