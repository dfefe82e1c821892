import { useStore } from 'zustand';

import type { Grade } from '@/core/schemas/school';
import { useAccount, useProfile } from '@/hooks/account/AccountProvider';

/** The grade on show: the profile's, unless the header chip is looking at another. */
export function useGrade() {
  const { visit } = useAccount();
  const ownGrade = useProfile().grade;
  const grade = useStore(visit).grade ?? ownGrade;
  return {
    grade,
    ownGrade,
    visiting: grade !== ownGrade,
    lookAt: (next: Grade) => visit.setState({ grade: next === ownGrade ? undefined : next }),
  };
}
