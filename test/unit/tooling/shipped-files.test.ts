import { checkShippedFiles } from '@/scripts/build/shipped-files';

const check = (...sources: string[]) => checkShippedFiles('web', 'index.ts', sources);

test.each(['/dev/addresses.ts', 'dev/terminal-sms.ts', '/test/support/data.ts'])(
  'a bundle that holds %s is refused',
  (stray) => expect(() => check('/index.ts', stray)).toThrow(stray.replace(/^\//, '')),
);

test('a library’s own dev or test folder may ship', () => {
  expect(check('/index.ts', '/node_modules/a/dev/b.js', '/lib/device/c.ts')).toMatch('3 source');
});

test('sources that are not named from the root prove nothing', () => {
  expect(() => check('/leerna/index.ts', '/leerna/dev/index.ts')).toThrow('cannot be checked');
});
