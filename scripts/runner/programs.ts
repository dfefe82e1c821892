import { spawn, spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { fromRoot, ROOT } from './paths';
import { Problem } from './problem';

export interface ProgramOptions {
  cwd?: string;
  /** Added to this process's variables; `undefined` takes one away. */
  env?: Record<string, string | undefined>;
  onLine?: (line: string) => void;
}

const LINES_KEPT = 60;
const running = new Set<number>();

function signal(pid: number, name: NodeJS.Signals) {
  try {
    process.kill(pid, name);
  } catch {
    // It has already ended.
  }
}

/**
 * Java and Chromium leave their parent's process group, and the Firebase CLI forgets Java when it
 * is interrupted while starting. Pausing a parent first keeps it from starting another child.
 */
function killTree(pid: number) {
  signal(pid, 'SIGSTOP');
  const children = spawnSync('pgrep', ['-P', String(pid)], { encoding: 'utf8' }).stdout;
  children?.match(/\d+/g)?.map(Number).forEach(killTree);
  signal(pid, 'SIGKILL');
}

process.on('exit', () => running.forEach(killTree));

/** Starts a program that never outlives this process, and that Ctrl-C reaches only through it. */
export function startProgram(command: string, args: string[], options: ProgramOptions = {}) {
  const PATH = [fromRoot('node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(command, args, {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, PATH, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const { pid } = child;
  if (pid) {
    running.add(pid);
    child.on('exit', () => running.delete(pid));
  }

  const output = new EventEmitter<{ line: [string] }>();
  const lastLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (lastLines.push(line) > LINES_KEPT) lastLines.shift();
      options.onLine?.(line);
      output.emit('line', line);
    });
  }

  const succeeded = once(child, 'close').then(([code]) => code === 0);
  const problem = (what: string) => new Problem([...lastLines, '', what].join('\n').trim());

  return {
    succeeded,
    /** The program's last output, followed by what went wrong. */
    problem,
    /** The first line from now on that matches, or nothing if the program ends first. */
    nextLine: (pattern: RegExp) =>
      Promise.race([
        new Promise<string>((resolve) => {
          output.on('line', (line) => pattern.test(line) && resolve(line));
        }),
        succeeded.then(() => undefined),
      ]),
    async stop() {
      if (pid && running.has(pid)) killTree(pid);
      await succeeded;
    },
  };
}

export async function runProgram(command: string, args: string[], options?: ProgramOptions) {
  const program = startProgram(command, args, options);
  if (!(await program.succeeded)) throw program.problem(`Failed: ${command} ${args.join(' ')}`);
}
