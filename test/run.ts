import { buildMarkupPage } from '@/scripts/build/markup-page';
import { runMain } from '@/scripts/runner/main';
import { Problem } from '@/scripts/runner/problem';

import { TEST_APP_PORTS } from './support/addresses';
import { keepEmulators, provideEmulators } from './support/stack';
import { runStage, STAGE_NAMES, type StageName, type Totals } from './support/stages';
import { exportWebApp, serveWebApp } from './support/web-app';

const USAGE = `Usage:
  npm test                       every stage
  npm test -- STAGE...           some of: ${STAGE_NAMES.join(', ')}
  npm test -- STAGE ARGUMENT...  one stage, with files or options for its tool
  npm test -- keep               holds the emulators up for the runs that follow`;

/** Each of these empties the emulators, so they take turns. */
const EMULATOR_STAGES: StageName[] = ['rules', 'functions', 'browser'];

/** Stages that overlap hold their output back, but for these lines. */
const FAILED_TEST = /^FAIL |^\s*✘/;

const isStage = (word: string): word is StageName => STAGE_NAMES.includes(word as StageName);
const summary = ({ passed, failed }: Totals) => `${passed} passed, ${failed} failed`;

function parseRequest(words: string[]) {
  if (words.length === 0) return { stages: STAGE_NAMES, args: [] };
  if (words.every(isStage)) return { stages: words, args: [] };
  const [first, ...args] = words;
  if (!isStage(first)) throw new Problem(USAGE);
  return { stages: [first], args };
}

async function runStages(stages: StageName[], args: string[]) {
  const results = new Map<StageName, Totals>();

  async function run(name: StageName, options: string[] = []) {
    const started = Date.now();
    const held: string[] = [];
    const onLine = (line: string) => {
      if (stages.length > 1) held.push(line);
      if (stages.length === 1 || FAILED_TEST.test(line)) console.log(line);
    };
    const totals = await runStage(name, [...options, ...args], onLine);
    results.set(name, totals);
    if (totals.failed > 0) console.log(held.join('\n'));
    const seconds = Math.round((Date.now() - started) / 1000);
    const score = `${totals.passed}/${totals.passed + totals.failed}`;
    console.log(`${totals.failed > 0 ? '✗' : '✓'} ${name}: ${score} in ${seconds} s`);
  }

  const inBrowser = stages.includes('browser');
  const webApp = inBrowser ? exportWebApp() : undefined;
  // A second stack is worth its start only for the whole suite.
  const appPorts = TEST_APP_PORTS.slice(0, inBrowser && args.length === 0 ? undefined : 1);

  async function runInBrowser() {
    await webApp;
    await Promise.all(appPorts.map((port) => serveWebApp(port)));
    await run('browser', [`--workers=${appPorts.length}`]);
  }

  async function runOnEmulators(names: StageName[]) {
    if (names.length === 0) return;
    await Promise.all(
      appPorts.map((appPort) => provideEmulators({ functions: inBrowser, appPort })),
    );
    for (const name of names) await (name === 'browser' ? runInBrowser() : run(name));
  }

  async function runBeside(names: StageName[]) {
    await webApp;
    for (const name of names) await run(name);
  }

  await Promise.all([
    runOnEmulators(stages.filter((name) => EMULATOR_STAGES.includes(name))),
    runBeside(stages.filter((name) => !EMULATOR_STAGES.includes(name))),
  ]);
  return results;
}

runMain(async () => {
  // Halves the Firestore emulator's share of the processor: a run is too short to repay optimising.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  const words = process.argv.slice(2);
  if (words[0] === 'keep') return keepEmulators();

  const { stages, args } = parseRequest(words);
  console.log(`Running: ${stages.join(', ')}`);
  await buildMarkupPage();

  const totals: Totals = { passed: 0, failed: 0 };
  for (const [name, { passed, failed }] of await runStages(stages, args)) {
    totals.passed += passed;
    totals.failed += failed;
    if (failed > 0 && stages.length > 1) console.log(`To run again: npm test -- ${name}`);
  }
  console.log(summary(totals));
  process.exitCode = totals.failed > 0 ? 1 : 0;
});
