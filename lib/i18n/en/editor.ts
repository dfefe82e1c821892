export const shell = {
  studentSpace: 'Student view',
  waiting: '{{count}} waiting',
  offline: 'Offline. What you type stays on this device, but saving it needs a connection.',
  backToList: 'Back to the list',
};

export const sections = {
  subjects: 'Subjects',
  lessons: 'Lessons',
  exercises: 'Exercises',
  verify: 'To verify',
  handouts: 'Handouts',
  reports: 'Reports',
};

export const sectionHints = {
  subjects: 'Their order on the students’ home',
  lessons: 'The programme of each grade',
  exercises: 'Write, correct, publish',
  verify: 'The solutions to read through',
  handouts: 'Exercises grouped by topic',
  reports: 'What students have noticed',
};

export const list = {
  more: 'Show more',
  allPlaces: 'All',
  allStates: 'All',
  placeFirst: 'Choose subject and grade',
  title: 'Find a title',
  titlePlaceholder: 'Words of the title',
  publication: 'Publication',
  unpublished: 'Unpublished',
  mine: 'Mine',
  showAll: 'Show all',
  readOnly: 'Read-only',
};

export const solutionStates = {
  none: 'No solution',
  draft: 'Draft solution',
  pending: 'Solution to verify',
  verified: 'Verified solution',
};

export const publishing = {
  all: 'Tick the {{count}} unpublished',
  publish_one: 'Publish {{count}} exercise',
  publish_other: 'Publish {{count}} exercises',
  done_zero: 'No exercise published.',
  done_one: '{{count}} exercise published.',
  done_other: '{{count}} exercises published.',
  refused_one: '{{count}} was refused: the list says why.',
  refused_other: '{{count}} were refused: the list says why.',
};

export const subject = {
  new: 'New subject',
  edit: 'Edit subject',
  view: 'Subject',
  saved: 'Subject saved.',
  delete: 'Delete subject',
  deleteWarning: 'A subject can be deleted only if it has no lesson and no handout.',
  deleted: 'Subject deleted.',
  position: 'Position {{order}}',
  allExist: 'Every subject has been created',
  empty: 'No subjects yet',
  emptyHint: 'Start here: a subject, then its lessons, then their exercises.',
};

export const lesson = {
  new: 'New lesson',
  edit: 'Edit lesson',
  view: 'Lesson',
  saved: 'Lesson saved.',
  delete: 'Delete lesson',
  deleteWarning: 'A lesson can be deleted only if it has no exercise, published or not.',
  deleted: 'Lesson deleted.',
  published_zero: 'No published exercise',
  published_one: '{{count}} published exercise',
  published_other: '{{count}} published exercises',
  placeHint: 'Subject and grade are set for good.',
  tracks: 'Tracks',
  tracksHint: 'Ticked tracks see the lesson first. With none ticked, it is for all of them.',
  allTracks: 'All tracks',
  empty: 'No lessons here yet',
  emptyHint: 'Students see a lesson as soon as it has a published exercise.',
  create: 'Create a lesson',
  unread: 'The lessons could not be loaded.',
  needsSubject: 'Create this subject first',
  toSubjects: 'Go to subjects',
};

export const exercise = {
  new: 'New exercise',
  edit: 'Edit exercise',
  view: 'Exercise',
  open: 'Open the exercise',
  needsLesson: 'Choose a lesson, at the top of the form.',
  created: 'Exercise created.',
  next: 'Write the next one',
  delete: 'Delete exercise',
  deleteWarning:
    'The exercise, its solution and its resources will be erased for good. If a student has opened it or a handout holds it, turn “Published” off instead: students’ work stays.',
  deleted: 'Exercise deleted.',
  empty: 'No exercises yet',
  emptyHint: 'Create a subject and a lesson, then paste your first statement.',
};

export const handout = {
  new: 'New handout',
  edit: 'Edit handout',
  view: 'Handout',
  delete: 'Delete handout',
  deleteWarning: 'The handout will be erased for good. Its exercises and students’ work stay.',
  deleted: 'Handout deleted.',
  empty: 'No handouts here yet',
  placed: 'To change these, remove the exercises first.',
  needsExercise: 'Pick at least one exercise to publish the handout.',
  unseen: 'Students will see this handout once it has a published exercise of its grade.',
  pick: 'Pick exercises',
  picked_zero: 'Done',
  picked_one: 'Keep {{count}} exercise',
  picked_other: 'Keep {{count}} exercises',
  none: 'No exercise found in {{place}}.',
  up: 'Move up {{title}}',
  down: 'Move down {{title}}',
  remove: 'Remove {{title}}',
  hidden: 'Unpublished: students do not see it',
  movedTo: 'Moved to {{place}}',
};

export const verify = {
  title: 'Verify the solution',
  count_one: '{{count}} solution to read',
  count_other: '{{count}} solutions to read',
  action: 'Mark verified',
  done: 'The solution is verified.',
  changed: 'The text has changed since you opened it.',
  readAgain: 'Read again',
  empty: 'No solution to verify',
  emptyHint: 'New and changed solutions arrive here.',
};

export const reports = {
  order: 'Oldest first',
  sentOn: 'Reported on {{date, datetime(dateStyle: long)}}',
  resolve: 'Resolve',
  dismiss: 'Dismiss',
  resolved: 'Report resolved.',
  dismissed: 'Report dismissed.',
  empty: 'No open reports',
  emptyHint: 'The problems that students report arrive here.',
};
