import { DEFAULT_APP_PORT, DEV_PROJECT } from '@/dev/addresses';
import { emulatorEnv } from '@/dev/stack/config';
import { emulatorVariables } from '@/scripts/command/emulator-variables';
import { readLogin } from '@/scripts/command/login';

describe('a person', () => {
  test('is named by an e-mail address in any case', () => {
    expect(readLogin(' Awa@Example.com ')).toEqual({ email: 'awa@example.com' });
  });

  test.each([
    '+221 77 000 00 01',
    '00221770000001',
    '221 77.000.00.01',
    '(+221) 77-000-00-01',
    '\u202A+221770000001\u202C',
  ])('is named by the number %j', (typed) =>
    expect(readLogin(typed)).toEqual({ phoneNumber: '+221770000001' }),
  );

  test.each(['77 000 00 01', 'awa@', 'Awa'])('is not guessed from %j', (typed) => {
    expect(() => readLogin(typed)).toThrow(/with its country code/);
  });
});

describe('a project', () => {
  test('named demo- is on the ports of `npm run dev`, unless the variables name others', () => {
    expect(emulatorEnv(DEFAULT_APP_PORT)).toMatchObject(emulatorVariables(DEV_PROJECT, {}));
    expect(emulatorEnv(9000)).toMatchObject(emulatorVariables(DEV_PROJECT, emulatorEnv(9000)));
  });

  test('with any other name is real', () => {
    expect(emulatorVariables('leerna', {})).toBeNull();
  });

  test('is never half real', () => {
    const env = { FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9001' };
    expect(() => emulatorVariables('leerna', env)).toThrow(/Set both/);
  });
});
