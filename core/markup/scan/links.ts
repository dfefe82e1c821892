import { escapeHtml } from '@/core/markup/escape-html';
import { NotationError } from '@/core/markup/notation-error';
import { HTTPS_ADDRESS } from './pictures';
import { matchAt, refused, type Reader } from './piece';

const LINK = /\[([^[\]\n]*)\]\(((?:https?|figure):(?:[^()\s]|\([^()\s]*\))*)\)/iy;

/** `[words](https://…)`. With any other kind of address it is only text, like [AB](d). */
export const readLink: Reader = (source, at, { phrase }) => {
  const [typed, words, address = ''] = matchAt(LINK, source, at) ?? [];
  if (!typed) return undefined;
  const end = at + typed.length;
  if (HTTPS_ADDRESS.test(address)) {
    const href = escapeHtml(address);
    return { end, draw: () => ({ html: `<a href="${href}">${words ? phrase(words) : href}</a>` }) };
  }
  const message = address.startsWith('figure:')
    ? 'Il manque le point d’exclamation de la figure : écris ![légende](figure:…).'
    : 'Adresse de lien refusée : donne une adresse en https://.';
  return refused(end, new NotationError(message));
};
