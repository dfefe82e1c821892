import type { CallableName } from '@/core/callables';

import { createProfile } from './account/create-profile';
import { deleteAccount, finishDeletions } from './account/delete-account';
import { recordView, setDone, setLiked } from './attempts/marks';
import { recordShare } from './attempts/record-share';
import { unlockSolution } from './attempts/unlock-solution';
import { editorCallable } from './callable';
import { deleteContent } from './content/delete-content';
import { saveExercise } from './content/save-exercise';
import { saveSolution } from './content/save-solution';
import { createRequestPhoneCode } from './phone/request-phone-code';
import { verifyPhoneCode } from './phone/verify-phone-code';
import { closeReport } from './reports/close-report';
import { submitReport } from './reports/submit-report';
import { searchExercises } from './search/search-exercises';
import { readSmsLimits } from './settings';
import type { SmsSender } from './sms/sms-sender';

/** Every function, by the name under which it is deployed. With no sender, phone sign-in is off. */
export function createFunctions({ sms }: { sms: SmsSender | null }) {
  return {
    createProfile,
    deleteAccount,
    finishDeletions,
    requestPhoneCode: createRequestPhoneCode(sms, readSmsLimits(process.env)),
    verifyPhoneCode,

    unlockSolution,
    recordView,
    setLiked,
    setDone,
    recordShare,
    searchExercises,
    submitReport,

    saveExercise: editorCallable('saveExercise', (input, { db, uid }) =>
      saveExercise(db, uid, input),
    ),
    saveSolution: editorCallable('saveSolution', (input, { db, uid }) =>
      saveSolution(db, uid, input),
    ),
    deleteContent,
    closeReport,
  } satisfies Record<CallableName | 'finishDeletions', unknown>;
}
