import type { Grade } from '@/core/schemas/school';
import type { ProfileInput, User } from '@/core/schemas/user';

export type SampleAccount = {
  email: string;
  password: string;
  description: string;
  profile: ProfileInput & Pick<User, 'role'>;
};

const password = 'leerna-dev';

export const SAMPLE_PEOPLE = {
  seconde: {
    email: 'seconde@example.com',
    password,
    description: 'Moussa, Seconde',
    profile: { displayName: 'Moussa', grade: 10, track: 'science', role: 'student' },
  },
  premiere: {
    email: 'premiere@example.com',
    password,
    description: 'Awa, Première, with work under way',
    profile: { displayName: 'Awa', grade: 11, track: 'science', role: 'student' },
  },
  terminale: {
    email: 'terminale@example.com',
    password,
    description: 'Aïssatou, Terminale, literary track',
    profile: { displayName: 'Aïssatou', grade: 12, track: 'literature', role: 'student' },
  },
  editor: {
    email: 'editeur@example.com',
    password,
    description: 'M. Diallo, the editor who owns the catalogue',
    profile: { displayName: 'M. Diallo', grade: 11, track: 'science', role: 'editor' },
  },
} satisfies Record<string, SampleAccount>;

export const SAMPLE_ACCOUNTS: SampleAccount[] = Object.values(SAMPLE_PEOPLE);

/** Each unlocks a verified solution after one minute, and no sample account has begun it. */
export const ONE_MINUTE_EXERCISES: { grade: Grade; id: string; title: string }[] = [
  {
    grade: 10,
    id: 'math-10-equations-premier-degre',
    title: 'Équations et inéquations du premier degré',
  },
  { grade: 11, id: 'math-11-derivation-tangente', title: 'Nombre dérivé et tangente' },
  {
    grade: 12,
    id: 'math-12-probabilites-panier-de-mangues',
    title: 'Tirage simultané dans un panier de mangues',
  },
];
