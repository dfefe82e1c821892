import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { unescape } from 'node:querystring';

import { declaresSvg } from '@/core/editor/drawing';
import { LIMITS } from '@/core/limits';
import type { Figure } from '@/scripts/content/catalogue';
import { lineWithin, type Passage, type SourceFile, sourceFile } from '@/scripts/content/problems';

import { readLines } from './text';

/** `![caption](name.ext "title")`. An address with a scheme is left to the renderer. */
const LOCAL_PICTURE =
  /(!\[(?:(?!\]\().){0,1000}\]\() *<?((?:[^():<>"\n]|\(\d+\))+\.[a-z]{3,4})>?((?: +"[^"\n]*")? *\))/gis;

const MAX_BYTES = Math.floor((LIMITS.figureLength - 'data:image/svg+xml;base64,'.length) / 4) * 3;
const SIGNATURES = { png: '89504e47', jpeg: 'ffd8ff' };

type Picture = { type: string; bytes: Buffer } | { fault: string };

function readDrawing(picturePath: string): Picture {
  const text = readLines(sourceFile(picturePath, []))?.join('\n').trim();
  if (text === undefined) return { fault: 'n’est pas en UTF-8' };
  if (!declaresSvg(text)) {
    return { fault: 'ne s’afficherait pas sans <svg xmlns="http://www.w3.org/2000/svg">' };
  }
  return { type: 'svg+xml', bytes: Buffer.from(text) };
}

function readPicture(folder: string, name: string): Picture {
  if (path.dirname(name) !== '.') return { fault: 'doit être dans le même dossier que ce fichier' };
  const picturePath = path.join(folder, name);
  const found = statSync(picturePath, { throwIfNoEntry: false });
  if (!found?.isFile()) return { fault: 'est introuvable à côté de ce fichier' };
  if (found.size > MAX_BYTES) {
    const [size, limit] = [Math.ceil(found.size / 1000), Math.floor(MAX_BYTES / 1000)];
    return { fault: `pèse ${size} Ko : réduis-la à ${limit} Ko au plus` };
  }
  if (/\.svg$/i.test(name)) return readDrawing(picturePath);
  const bytes = readFileSync(picturePath);
  const start = bytes.toString('hex', 0, 4);
  const [type] = Object.entries(SIGNATURES).find(([, hex]) => start.startsWith(hex)) ?? [];
  return type ? { type, bytes } : { fault: 'doit être un SVG, un PNG ou un JPEG' };
}

/**
 * Replaces the names of the pictures beside a file by `figure:ID`, adding them to `figures`.
 * An id is a digest of the picture: the same at each import, and unguessable without the picture.
 */
export function attachPictures(
  file: SourceFile,
  passage: Passage,
  parent: { id: string; figures: Figure[] },
): Passage {
  const attach = (_: string, opening: string, name: string, closing: string, at: number) => {
    const picture = readPicture(path.dirname(file.path), unescape(name));
    if ('fault' in picture) {
      file.report(lineWithin(passage, at), `L’image « ${name} » ${picture.fault}.`);
      // Spares a second complaint from the renderer about the same picture.
      return `${opening}figure:unreadable${closing}`;
    }
    const dataUri = `data:image/${picture.type};base64,${picture.bytes.toString('base64')}`;
    const id = createHash('sha256').update(`${parent.id} ${dataUri}`).digest('hex').slice(0, 32);
    if (!parent.figures.some((figure) => figure.id === id)) parent.figures.push({ id, dataUri });
    return `${opening}figure:${id}${closing}`;
  };
  return { ...passage, text: passage.text.replace(LOCAL_PICTURE, attach) };
}
