import { credentialsSchema, emailSchema, isStrongEnough } from '@/core/schemas/credentials';
import { profileInputSchema } from '@/core/schemas/user';

/** The clean value, or the keys of its messages. */
function read(schema, typed: unknown) {
  const { data, error } = schema.safeParse(typed);
  return data ?? error.issues.map(({ message }) => message);
}

describe('a name', () => {
  const { displayName } = profileInputSchema.shape;

  test.each(['N’Dèye', 'Aïssatou', 'Ba', 'خديجة', "M'Baye", 'Marie-Ève', 'Ɗemba', 'a'.repeat(40)])(
    '%s is accepted as it is',
    (name) => expect(read(displayName, name)).toBe(name),
  );

  test.each([
    ['  Awa \u00A0 Diop\n', 'Awa Diop'],
    ['Ai\u0308ssatou', 'Aïssatou'],
    ['\u200Fخديجة\u200E', 'خديجة'],
  ])('%j is %s', (typed, clean) => expect(read(displayName, typed)).toBe(clean));

  test.each([
    ['    ', 'nameLength'],
    ['\u200B\u200B\u200B', 'nameLength'],
    [' A ', 'nameLength'],
    ['a'.repeat(41), 'nameLength'],
    ['1234', 'nameLetters'],
    ['🙂🙂', 'nameLetters'],
  ])('%j gets the message %s', (typed, message) => {
    expect(read(displayName, typed)[0]).toBe(message);
  });
});

test('a profile needs a known grade and track, and cannot carry a role', () => {
  const profile = { displayName: 'Awa', grade: 11, track: 'science' };
  expect(read(profileInputSchema, profile)).toEqual(profile);
  expect(read(profileInputSchema, { ...profile, grade: 9, track: '' })).toEqual(['grade', 'track']);
  expect(profileInputSchema.safeParse({ ...profile, role: 'editor' }).success).toBe(false);
});

describe('an e-mail address', () => {
  test.each([' Eleve@Example.com ', 'ELEVE@EXAMPLE.COM\n', '\u202Aeleve@example.com\u202C\u00A0'])(
    '%j is eleve@example.com',
    (typed) => expect(read(emailSchema, typed)).toBe('eleve@example.com'),
  );

  test.each(['', 'awa', 'awa@', 'awa@example', 'awa @example.com', 'awa@example,com', '771234567'])(
    '%j is refused',
    (typed) => expect(read(emailSchema, typed)).toEqual(['email']),
  );
});

describe('a password', () => {
  const { password } = credentialsSchema.shape;

  test('is taken exactly as typed', () => expect(read(password, ' Été 27 ')).toBe(' Été 27 '));

  test.each(['', '12345', 'x'.repeat(129)])('%j is refused', (typed) => {
    expect(read(password, typed)).toEqual(['passwordLength']);
  });

  test('of six characters, which the reset page allows, signs in but makes no new account', () => {
    expect(read(password, '123456')).toBe('123456');
    expect(['123456', '        ', '12345678'].map(isStrongEnough)).toEqual([false, false, true]);
  });
});
