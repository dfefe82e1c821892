/** Every stated limit. `firestore.rules` repeats some, and a test holds the two together. */
export const LIMITS = {
  nameLength: { min: 2, max: 40 },
  /** Auth's own reset page accepts as few as `signIn`. */
  passwordLength: { min: 8, signIn: 6, max: 128 },
  idLength: 128,
  titleLength: 120,
  markupLength: 20_000,
  urlLength: 2_000,
  position: { min: 0, max: 999 },
  relevance: { min: 1, max: 5 },
  unlockMinutes: { min: 1, max: 60, default: 10 },
  resourcesPerExercise: 10,
  exercisesPerHandout: 30,
  /** Characters of the data URI. */
  figureLength: 100_000,
  /** Counting stops at the unlock time, so no install can have more. */
  secondsPerDevice: 3_600,
  devicesPerAttempt: 50,
  searchLength: 200,
  searchPageSize: 20,
  commentLength: 500,
  reportsPerDay: 5,
  sharesPerDay: 50,
  phoneCode: { digits: 6, minutesValid: 5, tries: 5, secondsBetween: 60, perHour: 5 },
} as const;
