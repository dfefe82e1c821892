import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { titleKeysOf } from '@/core/editor/title-keys';
import { type Attempt, attemptIdOf } from '@/core/schemas/attempt';
import { complexityRankOf, type Exercise, type ExerciseInput } from '@/core/schemas/exercise';
import { type Handout, handoutItemIdOf } from '@/core/schemas/handout';
import type { Lesson } from '@/core/schemas/lesson';
import type { Report } from '@/core/schemas/report';
import { SUBJECT_IDS, type SubjectId } from '@/core/schemas/school';
import type { Solution } from '@/core/schemas/solution';
import type { User } from '@/core/schemas/user';
import { DAY } from '@/core/time';

import { auth, db } from './admin';

// Each factory writes what the functions would have, and returns it. Instants are milliseconds.

export const newId = () => randomUUID().replaceAll('-', '').slice(0, 20);

async function put<T extends object>(path: string, fields: T): Promise<T> {
  const stored = Object.entries(fields).map(([name, value]) => [
    name,
    name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  ]);
  await db.doc(path).set(Object.fromEntries(stored));
  return fields;
}

/** A document's fields, or undefined. */
export async function readDocument(path: string) {
  return (await db.doc(path).get()).data();
}

type Login = { uid?: string; email?: string; password?: string; phoneNumber?: string };

/** A sign-in account with no profile yet. */
export async function createAccount({
  uid = newId(),
  email = `${uid}@example.com`,
  password = 'mot-de-passe',
  phoneNumber,
}: Login = {}) {
  await auth.createUser({ uid, email, password, phoneNumber });
  return { uid, email, password };
}

/** Two days old unless told, so that the whole unlock allowance is there. */
export async function createStudent(fields: Login & Partial<User> = {}) {
  const { uid, email, password, phoneNumber, ...profile } = fields;
  const account = await createAccount({ uid, email, password, phoneNumber });
  const user = await put<User>(`users/${account.uid}`, {
    id: account.uid,
    authUid: account.uid,
    displayName: 'Awa',
    grade: 11,
    track: 'science',
    role: 'student',
    createdAt: Date.now() - 2 * DAY,
    ...profile,
  });
  return { ...user, ...account };
}

export function createEditor(fields: Login & Partial<User> = {}) {
  return createStudent({ displayName: 'M. Diallo', role: 'editor', ...fields });
}

export function createSubject(name: SubjectId = 'math', ownerUid: string | null = null) {
  return put(`subjects/${name}`, { id: name, name, order: SUBJECT_IDS.indexOf(name), ownerUid });
}

/** Makes its subject too, where that is missing. */
export async function createLesson(fields: Partial<Lesson> = {}) {
  const { id = newId(), subjectId = 'math', grade = 11, ownerUid = null, ...rest } = fields;
  if (!(await readDocument(`subjects/${subjectId}`))) await createSubject(subjectId, ownerUid);
  const defaults = { title: 'Dérivation', order: 1, tracks: [], exerciseIds: [] };
  return put<Lesson>(`lessons/${id}`, { ...defaults, id, subjectId, grade, ownerUid, ...rest });
}

type ExerciseParts = { solution?: Partial<Solution>; resources?: ExerciseInput['resources'] };

/** Published unless told. With no `lessonId` it gets a new lesson; `solution: {}` is a verified one. */
export async function createExercise(fields: Partial<Exercise> & ExerciseParts = {}) {
  const { id = newId(), lessonId, subjectId, grade, solution, resources = [], ...rest } = fields;
  const { title = 'Nombre dérivé et tangente', complexity = 'easy', ownerUid = null } = rest;
  const lesson = lessonId
    ? ((await readDocument(`lessons/${lessonId}`)) as Lesson)
    : await createLesson({ subjectId, grade, ownerUid });
  const status = solution && (await createSolution(id, { ownerUid, ...solution })).status;

  for (const [position, resource] of resources.entries()) {
    const resourceId = `${id}_${position}`;
    await put(`resources/${resourceId}`, { ...resource, id: resourceId, exerciseId: id, position });
  }
  const exercise = await put<Exercise & { titleKeys: object }>(`exercises/${id}`, {
    id,
    lessonId: lesson.id,
    subjectId: lesson.subjectId,
    grade: lesson.grade,
    title,
    titleKeys: titleKeysOf(title),
    statement: 'Soit $f(x) = x^2$. Calcule le nombre dérivé de $f$ en $3$.',
    instructions: 'Justifie chaque étape.',
    complexity,
    complexityRank: complexityRankOf(complexity),
    relevance: 3,
    unlockMinutes: 2,
    published: true,
    answerKeyStatus: status === 'draft' ? 'pending' : (status ?? 'none'),
    solutionIsDraft: status === 'draft',
    viewCount: 0,
    completedCount: 0,
    likeCount: 0,
    shareCount: 0,
    ownerUid,
    version: 1,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...rest,
  });
  if (exercise.published) {
    await db.doc(`lessons/${lesson.id}`).update({ exerciseIds: FieldValue.arrayUnion(id) });
  }
  return exercise;
}

export const SOLUTION_TEXT = 'Le nombre dérivé vaut six.';

function createSolution(exerciseId: string, { status = 'verified', ...rest }: Partial<Solution>) {
  return put(`solutions/${exerciseId}`, {
    id: exerciseId,
    exerciseId,
    text: SOLUTION_TEXT,
    status,
    verifiedBy: status === 'verified' ? rest.ownerUid : null,
    verifiedAt: status === 'verified' ? Date.now() : null,
    version: 1,
    updatedAt: Date.now(),
    ...rest,
  });
}

export async function createHandout(fields: Partial<Handout> & { exerciseIds?: string[] } = {}) {
  const { id = newId(), exerciseIds = [], ...rest } = fields;
  for (const [position, exerciseId] of exerciseIds.entries()) {
    const item = { handoutId: id, exerciseId, position };
    await put(`handoutItems/${handoutItemIdOf(id, exerciseId)}`, item);
  }
  return put<Handout>(`handouts/${id}`, {
    id,
    subjectId: 'math',
    grade: 11,
    title: 'Réviser la dérivation',
    intro: 'Tout le chapitre en une séance.',
    published: true,
    ownerUid: null,
    version: 1,
    createdAt: Date.now(),
    ...rest,
  });
}

/** Leaves the exercise's counts as they are. */
export function createAttempt(userId: string, exerciseId: string, fields: Partial<Attempt> = {}) {
  return put(`attempts/${attemptIdOf(userId, exerciseId)}`, {
    userId,
    exerciseId,
    secondsSpent: 0,
    secondsByDevice: {},
    updatedAt: Date.now(),
    ...fields,
  });
}

export function createReport(userId: string, exerciseId: string, fields: Partial<Report> = {}) {
  const { id = newId() } = fields;
  const defaults = { reason: 'typo', comment: null, state: 'open', createdAt: Date.now() };
  return put(`reports/${id}`, { ...defaults, id, userId, exerciseId, ...fields });
}
