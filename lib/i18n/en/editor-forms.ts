export const form = {
  unsaved: 'Unsaved changes',
  blank: 'Not saved yet',
  upToDate: 'All saved',
  invalid: 'Correct the fields in red before saving.',
  savedPublished: 'Saved and published.',
  savedHidden: 'Saved, but not published.',
  savedSolution: 'Solution saved.',
  preview: 'What the student sees',
  previewHint: 'The preview follows what you type.',
  untitled: 'Untitled',
  discard: 'Discard changes',
  discardWarning: 'What you typed since the last save will be erased.',
  confirmDiscard: 'Discard',
  confirmDelete: 'Delete',
};

export const lock = {
  colleague: 'This is a colleague’s work: you can read it, but only its author can change it.',
  unowned:
    'This content no longer has an author. To change it, ask the Leerna team to hand it to you.',
};

export const newer = {
  notice: 'Another version was saved elsewhere. Your text is kept.',
  show: 'Compare',
  title: 'The saved version',
  hint: 'This was saved while you were typing. Only one of the two versions will stay.',
  keepMine: 'Keep my text',
  take: 'Take this version',
  kept: 'Save to replace the other version.',
};

export const tabs = {
  statement: 'Statement',
  solution: 'Solution',
  resources: 'Resources',
};

export const fields = {
  subject: 'Subject',
  grade: 'Grade',
  lesson: 'Lesson',
  choose: 'Choose',
  title: 'Title',
  position: 'Position',
  positionHint: 'The smallest number comes first.',
  published: 'Published',
  relevance: 'Relevance',
  outOf: '{{value}} out of {{limits.relevance.max}}',
  unlockMinutes: 'Solution after',
  status: 'Solution status',
  statementPlaceholder: 'Paste or type the statement. Write a formula as $x^2$.',
  instructionsPlaceholder: 'For example: no calculator, justify each step.',
  solutionPlaceholder: 'Paste or type the solution, numbered like the statement: 1), 2)…',
  introPlaceholder: 'What the handout revises, and the main things to remember.',
};

export const statuses = {
  draft: 'Draft',
  pending: 'To verify',
  verified: 'Verified',
};

export const statusHints = {
  draft: 'Students cannot read it: they see that it is being prepared.',
  pending: 'Students read it labelled “Not yet verified”.',
  verified: 'Students read it labelled “Verified”.',
};

export const verdict = {
  willBeVoided: 'With this change, the solution will need verifying again.',
  pending: 'The solution is waiting to be verified.',
  draft: 'This solution is a draft: its author must first send it for verifying.',
  given: 'Verified on {{date, datetime(dateStyle: long)}}.',
};

export const resource = {
  none: 'No resources. A PDF, a link or a video may help the student; it is optional.',
  numbered: 'Resource {{number}}',
  type: 'Type',
  url: 'Address',
  add: 'Add a resource',
  remove: 'Remove resource {{number}}',
};

export const tools = {
  title: 'Insert',
  fraction: 'Fraction',
  root: 'Square root',
  power: 'Power',
  vector: 'Vector',
  limit: 'Limit',
  chemistry: 'Chemical formula',
  table: 'Table',
  variationTable: 'Table of variations',
  figure: 'Figure',
  sending: 'Sending…',
  caption: 'Figure',
  unreadable: 'This file does not display. Pick an SVG, PNG or JPEG picture.',
  tooHeavy: 'This drawing is too heavy. Export it as a PNG, which will be scaled down.',
};

export const findings = {
  sound_one: 'The formula displays correctly.',
  sound_other: 'All {{count}} formulas display correctly.',
  line: 'Line {{line}}:',
  show: 'Show',
  problems_one: '{{count}} problem to correct before students see this text.',
  problems_other: '{{count}} problems to correct before students see this text.',
  saveAsDraft: 'To save it without fixing it yet, choose “Draft”.',
  steps_one: 'The student sees it all at once. Number it 1), 2)… to open it a question at a time.',
  steps_other: 'The student opens the {{count}} questions one by one.',
};

export const crib = {
  title: 'Notation crib',
  hint: 'What you type, then what the student sees.',
  formulas: '### A formula in a sentence',
  centred: '### A centred formula',
  sciences: '### Units and chemistry',
  text: '### Bold and italics',
  questions:
    '### Questions\nStart the line with `1)`, `2)`, then `a)`, `b)`. The solution opens one number at a time.',
};
