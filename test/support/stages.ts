import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { emulatorEnv } from '@/dev/stack/config';
import { startProgram } from '@/scripts/runner/programs';

import { TEST_FILES, TEST_PORTS } from './addresses';

export interface Totals {
  passed: number;
  failed: number;
}

interface Stage {
  /** `args` are the caller's own, such as test files. */
  commands(args: string[], reportFile: string): string[][];
  /** Reads a test runner's JSON report. Without one, each command counts as one test. */
  count?(report: string): Totals;
}

const orEverything = (paths: string[]) => (paths.length > 0 ? paths : ['.']);

function jestStage(...projects: string[]): Stage {
  const options = ['--runInBand', '--json', '--selectProjects', ...projects];
  return {
    commands: (args, reportFile) => [['jest', ...args, `--outputFile=${reportFile}`, ...options]],
    count(report) {
      const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(report);
      return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
    },
  };
}

const STAGES = {
  lint: {
    commands: (paths) => [
      ['eslint', '--max-warnings=0', '--no-warn-ignored', ...orEverything(paths)],
      ['prettier', '--check', '--log-level=warn', ...orEverything(paths)],
    ],
  },
  layers: { commands: (paths) => [['depcruise', ...orEverything(paths)]] },
  unused: { commands: (args) => [['knip', '--no-progress', ...args]] },
  types: { commands: () => [['tsc', '--noEmit']] },
  unit: jestStage('unit'),
  native: jestStage('android', 'ios'),
  content: { commands: (args) => [['npm', 'run', '--silent', 'content:check', '--', ...args]] },
  rules: jestStage('rules'),
  functions: jestStage('functions'),
  browser: {
    commands: (args) => [['playwright', 'test', '--reporter=list,json', ...args]],
    count(report) {
      const { expected, unexpected, flaky } = JSON.parse(report).stats;
      return { passed: expected, failed: unexpected + flaky };
    },
  },
} satisfies Record<string, Stage>;

export type StageName = keyof typeof STAGES;
export const STAGE_NAMES = Object.keys(STAGES) as StageName[];

export async function runStage(name: StageName, args: string[], onLine: (line: string) => void) {
  const stage: Stage = STAGES[name];
  const reportFile = path.join(TEST_FILES.folder, `${name}-report.json`);
  mkdirSync(TEST_FILES.folder, { recursive: true });
  rmSync(reportFile, { force: true });
  const env = { ...emulatorEnv(TEST_PORTS.app), PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };

  const commands: Totals = { passed: 0, failed: 0 };
  for (const [command, ...rest] of stage.commands(args, reportFile)) {
    const succeeded = await startProgram(command, rest, { env, onLine }).succeeded;
    commands[succeeded ? 'passed' : 'failed'] += 1;
  }
  if (!stage.count || !existsSync(reportFile)) return commands;

  const tests = stage.count(readFileSync(reportFile, 'utf8'));
  // A runner can fail outside any test, as when it finds none.
  return { passed: tests.passed, failed: Math.max(tests.failed, commands.failed) };
}
