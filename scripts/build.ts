import { existsSync } from 'node:fs';

import { parseSettings } from '@/core/settings';

import { bundleApp } from './build/app';
import { functionsBundler } from './build/functions';
import { buildMarkupPage } from './build/markup-page';
import { checkShippedFiles } from './build/shipped-files';
import { runMain } from './runner/main';
import { fromRoot } from './runner/paths';
import { Problem } from './runner/problem';

const PLATFORMS = ['web', 'android', 'ios'];
const TARGETS = ['functions', ...PLATFORMS];

function requireSettings() {
  if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));
  try {
    parseSettings(process.env);
  } catch (error) {
    throw error instanceof Error ? new Problem(error.message) : error;
  }
}

async function buildFunctions() {
  const entry = 'functions/index.ts';
  const bundler = await functionsBundler(entry, fromRoot('functions/dist'));
  const { metafile } = await bundler.rebuild();
  await bundler.dispose();
  return checkShippedFiles('functions/dist', entry, Object.keys(metafile.inputs));
}

async function buildApp(platform: string) {
  const folder = `dist/${platform}`;
  return checkShippedFiles(folder, 'index.ts', await bundleApp(platform, fromRoot(folder)));
}

runMain(async () => {
  const asked = process.argv.slice(2);
  if (asked.some((target) => !TARGETS.includes(target))) {
    throw new Problem(`Usage: npm run build [-- ${TARGETS.join(' ')}]`);
  }
  const targets = asked.length > 0 ? asked : TARGETS;

  if (targets.some((target) => PLATFORMS.includes(target))) {
    requireSettings();
    await buildMarkupPage();
  }
  for (const target of targets) {
    console.log(`Building ${target}…`);
    console.log(`✓ ${await (target === 'functions' ? buildFunctions() : buildApp(target))}`);
  }
});
