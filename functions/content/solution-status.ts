import { FieldValue } from 'firebase-admin/firestore';

import type { Solution } from '@/core/schemas/solution';

/** All that changes in a solution when this editor gives it this status. */
export function solutionStatusFields(status: Solution['status'], editorUid: string) {
  const now = FieldValue.serverTimestamp();
  const verified = status === 'verified';
  return {
    status,
    askedStatus: status,
    verifiedBy: verified ? editorUid : null,
    verifiedAt: verified ? now : null,
    updatedAt: now,
  };
}

/** What its exercise tells students, who cannot read the solution itself. */
export function answerKeyFields(status: Solution['status']) {
  return {
    answerKeyStatus: status === 'verified' ? 'verified' : 'pending',
    solutionIsDraft: status === 'draft',
    updatedAt: FieldValue.serverTimestamp(),
  };
}
