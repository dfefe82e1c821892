import {
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { countsSchema, exerciseSchema } from '@/core/schemas/exercise';
import { lessonSchema } from '@/core/schemas/lesson';
import type { Grade } from '@/core/schemas/school';
import { ExerciseIndex } from '@/core/search/exercise-index';
import { SECOND } from '@/core/time';

import { sharedRuns } from './shared-runs';

/** A write is stamped a little before it can be read, so each catch-up looks this far back. */
const OVERLAP = 20 * SECOND;

/** A renamed lesson and a deleted exercise leave no stamp: they show in the lessons alone. */
const LESSONS_FRESH_FOR = 30 * SECOND;

/** The index of a grade's published exercises, kept in step with the database. */
export class LiveIndex {
  readonly index = new ExerciseIndex();
  /** When each indexed exercise was last written, to skip a copy that brings nothing new. */
  private readonly writtenAt = new Map<string, Timestamp>();
  private contentReadAt?: number;
  private countsReadAt = Date.now();
  private lessonsReadAt = -Infinity;

  constructor(
    private readonly db: Firestore,
    private readonly grade: Grade,
  ) {}

  /** Reads the whole grade once, and afterwards only what has been saved since. */
  readonly catchUp = sharedRuns(async () => {
    const startedAt = Date.now();
    if (this.contentReadAt === undefined) await this.readGrade();
    else {
      const { docs } = await this.stampedSince('updatedAt', this.contentReadAt).get();
      const lessonsAreStale = performance.now() - this.lessonsReadAt > LESSONS_FRESH_FOR;
      if (this.absorbAll(docs) || lessonsAreStale) await this.checkLessons();
    }
    this.contentReadAt = startedAt;
  });

  readonly catchUpCounts = sharedRuns(async () => {
    const startedAt = Date.now();
    const { docs } = await this.stampedSince('countedAt', this.countsReadAt)
      .select(...countsSchema.keyof().options)
      .get();
    for (const exercise of docs)
      this.index.recount(exercise.id, countsSchema.parse(exercise.data()));
    this.countsReadAt = startedAt;
  });

  /** Takes the lessons' titles, and reads the exercises on which they and the index disagree. */
  readonly checkLessons = sharedRuns(async () => {
    const listed = await this.readLessons();
    const disputed = [...listed, ...this.writtenAt.keys()].filter(
      (id) => listed.has(id) !== this.writtenAt.has(id),
    );
    this.absorbAll(await this.readExercises(disputed));
  });

  /** Reads these exercises again, and tells whether that changed the index. */
  async reread(ids: string[]): Promise<boolean> {
    const snapshots = await this.readExercises(ids);
    const changed = this.absorbAll(snapshots);
    // Others may have been deleted with it, and would still count in the total.
    if (snapshots.some((snapshot) => !snapshot.exists)) await this.checkLessons();
    return changed;
  }

  private async readGrade() {
    await this.readLessons();
    // Streamed, so that the documents are never all in memory at once.
    const exercises: AsyncIterable<unknown> = this.inGrade('exercises')
      .where('published', '==', true)
      .stream();
    for await (const exercise of exercises) this.absorb(exercise as QueryDocumentSnapshot);
  }

  private async readLessons(): Promise<Set<string>> {
    const startedAt = performance.now();
    const { docs } = await this.inGrade('lessons').get();
    const lessons = docs.flatMap((lesson) => lessonSchema.safeParse(fieldsOf(lesson)).data ?? []);
    for (const { id, title } of lessons) this.index.nameLesson(id, title);
    this.lessonsReadAt = startedAt;
    return new Set(lessons.flatMap((lesson) => lesson.exerciseIds));
  }

  private async readExercises(ids: string[]) {
    const references = ids.map((id) => this.db.doc(`exercises/${id}`));
    return references.length > 0 ? this.db.getAll(...references) : [];
  }

  private inGrade(collection: string) {
    return this.db.collection(collection).where('grade', '==', this.grade);
  }

  /** In every grade, so that an exercise that has left this one is seen too. */
  private stampedSince(field: string, instant: number) {
    const since = Timestamp.fromMillis(instant - OVERLAP);
    return this.db.collection('exercises').where(field, '>', since);
  }

  private absorbAll(snapshots: DocumentSnapshot[]): boolean {
    return snapshots.map((snapshot) => this.absorb(snapshot)).includes(true);
  }

  private absorb(snapshot: DocumentSnapshot): boolean {
    const { id, updateTime } = snapshot;
    const known = this.writtenAt.get(id);
    if (known && updateTime && updateTime <= known) return false;

    // A malformed document is left out, or it would stop every search in its grade.
    const exercise = exerciseSchema.safeParse(fieldsOf(snapshot)).data;
    if (!updateTime || !exercise?.published || exercise.grade !== this.grade) {
      this.index.remove(id);
      return this.writtenAt.delete(id);
    }
    this.index.put(exercise);
    this.writtenAt.set(id, updateTime);
    return true;
  }
}

function fieldsOf(snapshot: DocumentSnapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}
