import { escapeHtml } from '@/core/markup/escape-html';

export type EnlargedFigure = { uri: string; caption: string };

/**
 * A page that holds one picture. In an `<img>`, an SVG can neither run nor load anything, and it
 * looks as it does in the text. The zoom on a tap is a checkbox, so the page needs no script.
 */
export const figurePage = ({ uri, caption }: EnlargedFigure) => `<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data: https:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<meta name="referrer" content="no-referrer">
<title>${escapeHtml(caption)}</title>
<style>
  html, body, label { display: block; height: 100%; margin: 0 }
  label { overflow: auto }
  input { position: fixed; opacity: 0 }
  img { display: block; width: 100%; height: 100%; object-fit: contain; cursor: zoom-in }
  :checked + img { width: max(100%, 220vmin); height: auto; min-height: 100%; cursor: zoom-out }
</style>
<label><input type="checkbox"><img src="${escapeHtml(uri)}" alt="${escapeHtml(caption)}"></label>
</html>`;
