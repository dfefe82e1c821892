import { LIMITS } from '@/core/limits';
import { figureSchema } from '@/core/schemas/figure';
import { handoutItemSchema, handoutSchema } from '@/core/schemas/handout';
import { lessonSchema, subjectSchema } from '@/core/schemas/lesson';
import { GRADES, SUBJECT_IDS, TRACKS } from '@/core/schemas/school';
import { userSchema } from '@/core/schemas/user';

import { setUpActors } from './actors';
import { canCreate, canUpdate } from './requests';
import { SAMPLES, storeSamples } from './samples';

setUpActors();
beforeAll(storeSamples);

const SCHEMAS = {
  users: userSchema,
  subjects: subjectSchema,
  lessons: lessonSchema,
  handouts: handoutSchema,
  handoutItems: handoutItemSchema,
  figures: figureSchema,
};

const text = (length: number) => 'é'.repeat(length);
const png = (length: number) => 'data:image/png;base64,'.padEnd(length, 'A');

const { nameLength, titleLength, markupLength, figureLength } = LIMITS;
const { min, max } = LIMITS.position;

const position = { good: [min, max], bad: [min - 1, max + 1, 1.5, '1', null] };
const title = { good: ['x', text(titleLength)], bad: ['', '  ', text(titleLength + 1), 7, null] };
const grade = { good: GRADES, bad: [9, 13, '11', null] };

const FIELDS = {
  users: {
    displayName: {
      good: ['N’Dèye', 'Aïssatou', 'Ba', 'خديجة', text(nameLength.min), text(nameLength.max)],
      bad: ['   ', 'A  ', '1234', text(nameLength.min - 1), text(nameLength.max + 1), 12, null],
    },
    grade,
    track: { good: TRACKS, bad: ['', 'sport', null] },
  },
  subjects: { order: position },
  lessons: {
    title,
    grade,
    order: position,
    tracks: { good: [[], TRACKS], bad: [['sport'], [...TRACKS, 'science'], 'science', null] },
  },
  handouts: {
    title,
    grade,
    subjectId: { good: SUBJECT_IDS, bad: ['biology', null] },
    intro: { good: ['', text(markupLength)], bad: [text(markupLength + 1), [], null] },
    published: { good: [true, false], bad: ['true', 1, null] },
  },
  handoutItems: { position },
  figures: {
    dataUri: {
      good: [png(figureLength), 'data:image/svg+xml;base64,AA==', 'data:image/jpeg;base64,+/9='],
      bad: [png(figureLength + 1), 'data:text/html;base64,AAAA', `${png(30)}"`, 'https://a.b/c', 1],
    },
  },
};

describe.each(Object.entries(FIELDS))('zod and the rules agree on %s', (name, fields) => {
  test.each(Object.entries(fields))('%s', async (field, { good, bad }) => {
    for (const value of [...good, ...bad]) {
      const change = { [field]: value };
      const stored = { ...SAMPLES[name].fields, createdAt: 0, ...change };
      const zod = SCHEMAS[name].safeParse(stored).success;
      const rules = await (name === 'users'
        ? canUpdate('student', name, change)
        : canCreate('editor', name, change));
      const isGood = good.includes(value);
      expect({ value, zod, rules }).toEqual({ value, zod: isGood, rules: isGood });
    }
  });
});
