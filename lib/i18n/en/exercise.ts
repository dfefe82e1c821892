export const exercise = {
  title: 'Exercise',
  statement: 'Statement',
  instructions: 'Instructions',
  relevance: 'Relevance: {{value}} out of {{limits.relevance.max}}',
  notFound: 'Exercise not found',
  withdrawn: 'An exercise that you worked on has been withdrawn.',
  done: 'Done',
  markedDone: 'Exercise done. Good work!',
  undo: 'Undo',
  like: 'Like',
  share: 'Share',
  shareMessage: 'Try this exercise on Leerna: “{{title}}”\n{{link}}',
  linkCopied: 'Link copied. Paste it into a message.',
  report: 'Report',
};

export const unlock = {
  countdown: 'Solution unlocks in {{time}}',
  counting: 'Time counts while you stay here.',
  noSolution: 'Solution not available yet',
  noSolutionHint: 'Your time already counts.',
  inPreparation: 'Solution being written',
  earned: 'You have earned it.',
  fetching: 'The solution is coming…',
  retrying: 'The server is not answering. Trying again soon.',
  needsConnection: 'Go online to get the solution',
  show: 'Show solution',
};

export const solution = {
  title: 'Solution',
  showStatement: 'See the statement',
  showQuestion: 'Show question {{label}}',
  showAll: 'Show all',
  next: {
    exercise: 'Next exercise',
    lesson: 'See the lesson',
    nextLesson: 'Next lesson',
    handout: 'See the handout',
    home: 'Home',
  },
  locked: 'Try first',
  lockedHint: 'The solution opens after some time spent on the exercise.',
  backToExercise: 'Go to the exercise',
};

export const resources = {
  title: 'To help you',
  optional: 'Optional',
  type: { pdf: 'PDF', link: 'Link', video: 'Video' },
  unavailable: 'Resource unavailable',
  openAnyway: 'Open anyway',
};

export const report = {
  title: 'Report a problem',
  reasonLabel: 'Reason',
  reason: {
    typo: 'Typo',
    wrong_statement: 'Wrong statement',
    wrong_solution: 'Wrong solution',
    broken_resource: 'Broken resource',
    other: 'Other',
  },
  comment: 'Comment (optional)',
  send: 'Send',
  thanks: "Thanks, we'll check it.",
};
