import { execFile } from 'node:child_process';

import { ROOT } from '@/scripts/runner/paths';

type Options = { cwd?: string; env?: Record<string, string> };
type Ending = { code: unknown; stdout: string; stderr: string };

export function runToEnd(program: string, args: string[], { cwd = ROOT, env }: Options = {}) {
  return new Promise<Ending>((resolve) => {
    execFile(program, args, { cwd, env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Runs one of the package's scripts as its user would. */
export function npmRun(script: string, args: string[], options?: Options) {
  return runToEnd('npm', ['run', '--silent', script, '--', ...args], options);
}
