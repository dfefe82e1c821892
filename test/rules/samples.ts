import { serverTimestamp } from 'firebase/firestore';

import { db } from '@/test/support/admin';

const ownerUid = 'editor';
const ofStudent = { userId: 'student', exerciseId: 'tangent' };
const inMath = { subjectId: 'math', grade: 11, ownerUid };
const NOW = serverTimestamp();

/** For each collection, a well-formed document of `student` or `editor`, and a well-formed change. */
export const SAMPLES = {
  users: {
    id: 'student',
    fields: {
      id: 'student',
      authUid: 'student',
      displayName: 'Awa',
      grade: 11,
      track: 'science',
      role: 'student',
      createdAt: NOW,
    },
    change: { displayName: 'Awa Ba', grade: 12, track: 'other' },
  },
  attempts: {
    id: 'student_tangent',
    fields: { ...ofStudent, secondsSpent: 15, secondsByDevice: { a1: 15 }, updatedAt: NOW },
    change: { secondsSpent: 30, secondsByDevice: { a1: 30 }, updatedAt: NOW },
  },
  subjects: {
    id: 'math',
    fields: { id: 'math', name: 'math', order: 1, ownerUid },
    change: { order: 2 },
  },
  lessons: {
    id: 'derivatives',
    fields: {
      ...inMath,
      id: 'derivatives',
      title: 'Dérivation',
      order: 1,
      tracks: [],
      exerciseIds: [],
    },
    change: { title: 'Dérivées', order: 2, tracks: ['science'] },
  },
  handouts: {
    id: 'review',
    fields: {
      ...inMath,
      id: 'review',
      title: 'Réviser',
      intro: '',
      published: true,
      version: 1,
      createdAt: NOW,
    },
    change: { title: 'Tout réviser', version: 2 },
  },
  handoutItems: {
    id: 'review_tangent',
    fields: { handoutId: 'review', exerciseId: 'tangent', position: 0 },
    change: { position: 1 },
  },
  figures: {
    id: 'circuit',
    fields: { dataUri: 'data:image/png;base64,AAAA', ownerUid },
    change: { dataUri: 'data:image/png;base64,BBBB' },
  },
  exercises: {
    id: 'tangent',
    fields: { ...inMath, id: 'tangent', lessonId: 'derivatives', published: true, likeCount: 0 },
    change: { likeCount: 1 },
  },
  resources: {
    id: 'tangent_0',
    fields: { exerciseId: 'tangent', type: 'link', title: 'Cours', url: 'https://example.com' },
    change: { title: 'Rappel' },
  },
  solutions: {
    id: 'tangent',
    fields: { exerciseId: 'tangent', text: 'Six.', status: 'pending', ownerUid },
    change: { status: 'verified' },
  },
  reports: {
    id: 'report',
    fields: { ...ofStudent, reason: 'typo', state: 'open', createdAt: NOW },
    change: { state: 'resolved' },
  },
  shareEvents: { id: 'student_1', fields: ofStudent, change: { createdAt: NOW } },
  quotas: { id: 'student', fields: { spentUntil: NOW }, change: { spentUntil: null } },
  phoneCodes: { id: 'number', fields: { sentAt: [1] }, change: { sentAt: [] } },
  smsQuotas: { id: 'total', fields: { sent: { count: 1 } }, change: { sent: null } },
  imports: { id: 'tangent', fields: { version: 1 }, change: { version: 2 } },
  anythingElse: { id: 'student', fields: { ...ofStudent, ownerUid }, change: { note: 'x' } },
};
export type Collection = keyof typeof SAMPLES;
export const COLLECTIONS = Object.keys(SAMPLES) as Collection[];

export const pathOf = (collection: Collection) => `${collection}/${SAMPLES[collection].id}`;

/** Writes the sample past the rules. */
export function storeSample(collection: Collection, extra = {}) {
  const fields = Object.entries({ ...SAMPLES[collection].fields, ...extra });
  const stored = fields.map(([name, value]) => [name, value === NOW ? new Date() : value]);
  return db.doc(pathOf(collection)).set(Object.fromEntries(stored));
}

export const storeSamples = () => Promise.all(COLLECTIONS.map((each) => storeSample(each)));
