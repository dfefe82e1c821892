import { z } from 'zod';

export const GRADES = [10, 11, 12] as const;
export const gradeSchema = z.literal(GRADES, 'grade');
export type Grade = z.infer<typeof gradeSchema>;

export const TRACKS = ['science', 'literature', 'economics', 'technical', 'other'] as const;
export const trackSchema = z.enum(TRACKS, 'track');
export type Track = z.infer<typeof trackSchema>;

export const SUBJECT_IDS = ['math', 'physics', 'chemistry'] as const;
export const subjectIdSchema = z.enum(SUBJECT_IDS, 'required');
export type SubjectId = z.infer<typeof subjectIdSchema>;
