import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';

import { accents, colors, fontSizes, radii } from '@/constants/design';
import { fromRoot, ROOT } from '@/scripts/runner/paths';

const PAGE = fromRoot('generated/markup-page.html');

/** Faces that lycée formulas hardly use. The browser derives them, or the page names another. */
const LEFT_OUT = /KaTeX_(SansSerif|Typewriter|\w+-BoldItalic|(Caligraphic|Fraktur)-Bold)/;

/** Students pay for data, so each face is inlined once, as woff2. */
const lightFonts: Plugin = {
  name: 'light-fonts',
  setup: (bundler) =>
    bundler.onLoad({ filter: /node_modules.*\.css$/ }, async (file) => ({
      loader: 'css',
      contents: (await readFile(file.path, 'utf8'))
        .replace(/@font-face \{[^}]*\}/g, (face) => (LEFT_OUT.test(face) ? '' : face))
        .replace(/,\s*url\([^)]*\.(woff|ttf)\) format\([^)]*\)/g, ''),
    })),
};

async function bundle(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: ROOT,
    entryPoints: [`markup-page/${entry}`],
    bundle: true,
    minify: true,
    charset: 'utf8',
    // Cheap phones keep an old WebView for years.
    target: ['chrome88', 'safari15'],
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

function tokenVariables(): string {
  const kebab = (name: string) => name.replace(/[A-Z]/g, '-$&').toLowerCase();
  return [
    ...Object.entries(colors).map(([name, color]) => `--${kebab(name)}:${color}`),
    ...Object.entries(accents).map(
      ([name, { color, tint }]) => `--${name}:${color};--${name}-tint:${tint}`,
    ),
    ...Object.entries(fontSizes).map(([name, size]) => `--size-${name}:${size / 16}rem`),
    ...Object.entries(radii).map(([name, radius]) => `--radius-${name}:${radius}px`),
  ].join(';');
}

function assemble(script: string, style: string): string {
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // KaTeX places every sign with a style attribute.
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data: https:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<meta name="referrer" content="no-referrer">
<title>Leerna</title>
<style>:root{${tokenVariables()}}${style}</style>
<body>
<svg class="shapes" width="0" height="0" aria-hidden="true"><marker id="arrow-head" markerWidth="8" markerHeight="6" refX="7" refY="3" orient="auto"><path d="M0 0 8 3 0 6 1.5 3z" fill="currentColor"/></marker></svg>
<script>${script}</script>
</body>
</html>
`;
}

/** Builds the one file that the app shows in its WebView: script, style and fonts included. */
export async function buildMarkupPage(): Promise<void> {
  const [script, style] = await Promise.all([
    bundle('main.ts', { format: 'iife' }),
    bundle('page.css', { loader: { '.woff2': 'dataurl' }, plugins: [lightFonts] }),
  ]);
  const html = assemble(script, style);

  // Metro watches the file: it must not see a needless change, nor half a file.
  if (html === (await readFile(PAGE, 'utf8').catch(() => ''))) return;
  await mkdir(path.dirname(PAGE), { recursive: true });
  const draft = `${PAGE}.${process.pid}`;
  await writeFile(draft, html);
  await rename(draft, PAGE);
}
