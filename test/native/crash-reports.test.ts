import { NativeModules } from 'react-native';

test('a report holds no message, and Sentry’s native layer is never started', async () => {
  // Sentry starts timers as it loads, which would keep the test run alive.
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  NativeModules.RNSentry = { initNativeSdk: jest.fn(), disableNativeFramesTracking() {} };
  const sent = new Promise((resolve) => {
    globalThis.fetch = async (_url, { body }) => {
      resolve(body);
      return new Response();
    };
  });
  const { startSentry } = jest.requireActual('@/lib/crash-reports/sentry');
  const error = new RangeError('awa@example.com\nAwa trouve 3/4');
  error.stack = `${error}\n    at divide (address at index.android.bundle:1:2345)`;

  startSentry('http://key@127.0.0.1/1')(error);

  const report = await sent;
  expect(report).toMatch(/RangeError.*"function":"divide"/);
  expect(report).not.toMatch(/awa@|Awa trouve/);
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});
