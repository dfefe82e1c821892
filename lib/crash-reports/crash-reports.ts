import { Platform } from 'react-native';

type Reporter = Promise<((error: unknown) => void) | undefined>;

let loadReporter: (() => Reporter) | undefined;

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  let reporter: Reporter | undefined;
  loadReporter = () =>
    (reporter ??= import('./sentry').then(
      ({ startSentry }) => startSentry(dsn),
      () => (reporter = undefined),
    ));

  if (Platform.OS !== 'web') return void loadReporter();
  // In a browser Sentry is a large download, which only a crash is worth.
  addEventListener('error', ({ error }) => error && reportCrash(error));
  addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
}

export function reportCrash(error: unknown): void {
  void loadReporter?.().then((report) => report?.(error));
}
