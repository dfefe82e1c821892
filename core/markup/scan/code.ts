import { escapeHtml } from '@/core/markup/escape-html';
import { NotationError } from '@/core/markup/notation-error';
import { matchAt, refused, type Reader } from './piece';

/** Programs and algorithms, in which a dollar or a backslash is only a character. */
export const readCode: Reader = (source, at) => {
  const listing = matchAt(/```[\w ]*\n([^]*?)\n? {0,8}```/y, source, at);
  if (listing) {
    const html = `<div class="box"><pre>${escapeHtml(listing[1] ?? '')}</pre></div>`;
    return { end: at + listing[0].length, draw: () => ({ html, flow: 'block' }) };
  }

  const span = matchAt(/(`{1,3})([^`\n]+)\1/y, source, at);
  if (span) {
    const html = `<code>${escapeHtml(span[2] ?? '')}</code>`;
    return { end: at + span[0].length, draw: () => ({ html }) };
  }

  if (!source.startsWith('```', at)) return undefined;
  return refused(at + 3, new NotationError('Le code n’est jamais fermé : ajoute une ligne ```.'));
};
