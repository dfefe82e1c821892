let reporter: Promise<(error: unknown) => void> | undefined;

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  // Loaded apart, so that on the web it never holds up the first screen.
  reporter ??= import('./sentry').then(
    ({ startSentry }) => startSentry(dsn),
    () => () => {},
  );
}

export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report(error));
}
