import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { runCommand } from './command/run-command';
import { Problem } from './runner/problem';
import { previewFile } from './content/preview';
import { formatProblems } from './content/problems';

const USAGE = 'npm run content:preview -- FILE';

runCommand(USAGE, () => {
  const [file, extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!file || extra) throw new Problem(`Name one Markdown file.\nUsage: ${USAGE}`);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new Problem(`${file} is not a file.`);
  }
  const { html, problems } = previewFile(file);
  console.log(html);
  if (problems.length > 0) console.error(formatProblems(problems));
  return problems.length === 0;
});
