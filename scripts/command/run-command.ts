import { runMain } from '@/scripts/runner/main';
import { Problem } from '@/scripts/runner/problem';

function isArgumentError(error: unknown): error is Error {
  return String(Object(error).code).startsWith('ERR_PARSE_ARGS');
}

/** Runs a command that takes arguments. Its body answers whether it succeeded. */
export function runCommand(usage: string, body: () => boolean | Promise<boolean>) {
  runMain(async () => {
    if (process.argv.includes('--help')) return console.log(`Usage: ${usage}`);
    // npm starts scripts at the package's root, but paths are meant from where they were typed.
    process.chdir(process.env.INIT_CWD ?? '.');
    try {
      if (!(await body())) process.exitCode = 1;
    } catch (error) {
      throw isArgumentError(error) ? new Problem(`${error.message}\nUsage: ${usage}`) : error;
    }
  });
}
