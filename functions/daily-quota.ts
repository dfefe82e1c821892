import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { utcDay } from '@/core/time';

interface Tally {
  day: string;
  count: number;
}

/** What a quota's field becomes with one more use today, or null if that would pass the limit. */
export function oneMoreToday(quota: DocumentSnapshot, field: string, limit: number): Tally | null {
  const day = utcDay(Date.now());
  const tally: Tally | undefined = quota.get(field);
  const count = (tally?.day === day ? tally.count : 0) + 1;
  return count <= limit ? { day, count } : null;
}
