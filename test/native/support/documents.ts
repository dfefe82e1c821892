import { sampleExercise } from '@/test/support/sample-exercise';

export const AWA = { uid: 'awa', email: 'awa@example.com', password: 'mot-de-passe' };

const shared = { subjectId: 'math', grade: 11, ownerUid: null, version: 1, createdAt: 1 };

const exercise = (id: string, title: string, statement: string) =>
  sampleExercise(id, { title, statement, lessonId: 'derivation' });

const profile = { displayName: 'Awa', grade: 11, track: 'science', role: 'student', createdAt: 1 };
const exerciseIds = ['tangente', 'variations'];

export const DOCUMENTS = {
  users: [{ ...profile, id: AWA.uid, authUid: AWA.uid }],
  subjects: [{ id: 'math', name: 'math', order: 0, ownerUid: null }],
  lessons: [
    { ...shared, id: 'derivation', title: 'Dérivation', order: 1, tracks: [], exerciseIds },
  ],
  exercises: [
    exercise('tangente', 'Une tangente', 'Dérive $x^2$.'),
    exercise('variations', 'Des variations', 'Étudie $x^3$.'),
  ],
  handouts: [{ ...shared, id: 'fiche', title: 'Tout réviser', intro: 'Courage.', published: true }],
  handoutItems: [{ id: 'fiche_tangente', handoutId: 'fiche', exerciseId: 'tangente', position: 0 }],
};
