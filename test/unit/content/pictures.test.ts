import { figureSchema } from '@/core/schemas/figure';
import { drawing, EXERCISE, exerciseWith } from '@/test/support/content-files';

import { catalogueWith, problemsWith } from './reading';

const FOLDER = 'math/11/05-derivation';
const photo = (signature: string, bytes = 100) =>
  Buffer.concat([Buffer.from(signature, 'hex')], bytes);
const showing = (name: string, content: string | Buffer | null, typed = name) => ({
  ...exerciseWith({ 'courbe.svg': typed }),
  [`${FOLDER}/${name}`]: content,
});

test.each([
  ['a.png', 'a.png', photo('89504e47'), 'png'],
  ['Photo (1).JPG', 'Photo (1).JPG', photo('ffd8ffe0'), 'jpeg'],
  ['mon schéma.png', 'mon%20sch%C3%A9ma.png', photo('ffd8ffe0', 74_000), 'jpeg'],
])('%s becomes a figure of its true type', (name, typed, bytes, type) => {
  const [{ figures, fields }] = catalogueWith(showing(name, bytes, typed)).exercises;
  expect(figureSchema.parse(figures[0]).dataUri).toBe(
    `data:image/${type};base64,${bytes.toString('base64')}`,
  );
  expect(fields.statement).toContain(`![La courbe](figure:${figures[0].id})`);
});

test.each([
  ['absente.svg', null, /introuvable/],
  ['../ailleurs.svg', drawing('a'), /même dossier/],
  ['lourde.png', photo('89504e47', 80_000), /pèse 80 Ko.*74 Ko/],
  ['animee.gif', 'GIF89a', /SVG, un PNG ou un JPEG/],
  ['nue.svg', '<svg viewBox="0 0 9 9"></svg>', /xmlns/],
])('%s is refused at its line', (name, content, cause) => {
  const problems = problemsWith(showing(name, content));
  expect(problems).toEqual([expect.stringContaining(`tangente.md:18: L’image « ${name} »`)]);
  expect(problems[0]).toMatch(cause);
});

test('a figure’s id cannot be worked out from names, and is not shared between exercises', () => {
  const [before] = catalogueWith().exercises;
  const [copy, redrawn] = catalogueWith({
    [`${FOLDER}/copie.md`]: EXERCISE,
    [`${FOLDER}/tangente.svg`]: drawing('autre'),
  }).exercises;
  expect(redrawn.figures[0].id).toBe(before.figures[0].id);
  expect(redrawn.figures[1].id).not.toBe(before.figures[1].id);
  expect(copy.figures[0].id).not.toBe(before.figures[0].id);
});

test('a drawing saved on Windows is the same figure', () => {
  const saved = `\uFEFF${drawing('courbe').replaceAll('\n', '\r\n')}`;
  expect(catalogueWith({ [`${FOLDER}/courbe.svg`]: saved })).toEqual(catalogueWith());
});
