import { escapeHtml } from '@/core/markup/escape-html';
import { NotationError } from '@/core/markup/notation-error';
import { matchAt, type Piece, type Reader, type Tools } from './piece';

/** The caption may hold an interval's brackets, and the address a pair of parentheses. */
const PICTURE = /!\[((?:(?!!\[|\n\n)[^]){0,1000}?)\]\(((?:[^()\n]|\([^()\n]*\))*)\)/y;

export const HTTPS_ADDRESS = /^https:\/\/[^\s/]\S*$/i;

export const readPicture: Reader = (source, at, tools) => {
  const [typed, caption = '', target = ''] = matchAt(PICTURE, source, at) ?? [];
  if (!typed) return undefined;
  const [, address = target.trim(), title] = /^(\S+) "(.*)"$/.exec(target.trim()) ?? [];
  const words = [caption, title].filter(Boolean).join(' – ');
  return { end: at + typed.length, draw: () => drawPicture(address, words, tools) };
};

function drawPicture(address: string, caption: string, { phrase }: Tools): Piece {
  const figureId = /^figure:([A-Za-z0-9_-]+)$/.exec(address)?.[1];
  if (!figureId && !HTTPS_ADDRESS.test(address)) {
    throw new NotationError(
      'Adresse d’image refusée : ajoute l’image comme figure, ou donne une adresse en https://.',
    );
  }
  const origin = figureId ? `data-figure="${figureId}"` : `src="${escapeHtml(address)}"`;
  const image = `<img ${origin} alt="${escapeHtml(caption.replace(/\$/g, ''))}">`;
  const fallback = `<span class="caption">${phrase(caption)}</span>`;
  return { html: `<span class="figure">${image}${fallback}</span>`, flow: 'line', figureId };
}
