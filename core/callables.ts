import { z } from 'zod';

import { LIMITS } from './limits';
import { attemptSchema } from './schemas/attempt';
import { countsSchema, exerciseInputSchema } from './schemas/exercise';
import { idSchema, versionSchema } from './schemas/fields';
import { reportInputSchema, reportStateSchema } from './schemas/report';
import { searchInputSchema, searchResultSchema } from './schemas/search';
import { earnedSolutionSchema, solutionInputSchema, solutionSchema } from './schemas/solution';
import { profileInputSchema, userSchema } from './schemas/user';

export const FUNCTIONS_REGION = 'europe-west1';

const onExercise = z.strictObject({ exerciseId: idSchema });
const nothing = z.object({});
const phoneNumber = z.string().max(32);

/** Orders a student's taps: a mark with a lower stamp than the one stored changes nothing. */
const stamp = z.int().min(0).optional();

/** The caller's attempt and the exercise's counts, both as the call left them. */
const marked = z.object({ attempt: attemptSchema, counts: countsSchema });
export type Marked = z.infer<typeof marked>;

const unlockAnswer = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('unlocked'),
    solution: earnedSolutionSchema,
    attempt: attemptSchema,
  }),
  z.object({ state: z.literal('locked'), secondsToGo: z.int().min(1), unlockSeconds: z.int() }),
  /** No solution, or only a draft. */
  z.object({ state: z.literal('unavailable') }),
]);

/** The contract between the app and the functions: what each callable takes and returns. */
export const CALLABLES = {
  createProfile: { input: profileInputSchema, output: userSchema },
  unlockSolution: { input: onExercise, output: unlockAnswer },
  recordView: { input: onExercise, output: marked },
  setLiked: { input: onExercise.extend({ liked: z.boolean(), stamp }), output: marked },
  setDone: { input: onExercise.extend({ done: z.boolean(), stamp }), output: marked },
  recordShare: { input: onExercise.extend({ shareId: idSchema }), output: marked },
  searchExercises: { input: searchInputSchema, output: searchResultSchema },
  submitReport: { input: reportInputSchema, output: nothing },
  closeReport: {
    input: z.strictObject({ reportId: idSchema, state: reportStateSchema.exclude(['open']) }),
    output: nothing,
  },
  saveExercise: {
    input: exerciseInputSchema,
    output: z.object({ id: z.string(), version: versionSchema }),
  },
  saveSolution: {
    input: solutionInputSchema,
    output: solutionSchema.pick({ status: true, version: true }),
  },
  deleteContent: {
    input: z.strictObject({ kind: z.enum(['subject', 'lesson', 'exercise']), id: idSchema }),
    output: nothing,
  },
  requestPhoneCode: { input: z.strictObject({ phoneNumber }), output: nothing },
  verifyPhoneCode: {
    input: z.strictObject({ phoneNumber, code: z.string().length(LIMITS.phoneCode.digits) }),
    output: z.object({ token: z.string() }),
  },
  deleteAccount: { input: z.strictObject({}).nullish(), output: nothing },
} as const;

export type CallableName = keyof typeof CALLABLES;
/** What the app sends. */
export type CallableRequest<N extends CallableName> = z.input<(typeof CALLABLES)[N]['input']>;
/** What the handler receives, checked and with its defaults. */
export type CallableInput<N extends CallableName> = z.output<(typeof CALLABLES)[N]['input']>;
export type CallableOutput<N extends CallableName> = z.output<(typeof CALLABLES)[N]['output']>;

export type Call = <N extends CallableName>(
  name: N,
  request: CallableRequest<N>,
) => Promise<CallableOutput<N>>;
