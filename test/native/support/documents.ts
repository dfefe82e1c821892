export const AWA = { uid: 'awa', email: 'awa@example.com', password: 'mot-de-passe' };

const shared = { subjectId: 'math', grade: 11, ownerUid: null, version: 1, createdAt: 1 };

const exercise = (id: string, title: string, statement: string) => ({
  ...shared,
  ...{ id, title, statement, instructions: '', lessonId: 'derivation', updatedAt: 1 },
  ...{ complexity: 'easy', complexityRank: 1, relevance: 3, unlockMinutes: 2, published: true },
  ...{ answerKeyStatus: 'verified', solutionIsDraft: false },
  ...{ viewCount: 0, completedCount: 0, likeCount: 0, shareCount: 0 },
});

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
