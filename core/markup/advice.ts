const DRAWING =
  'Les dessins TikZ, PSTricks et chemfig ne sont pas pris en charge : exporte le dessin en SVG ou en PNG et ajoute-le comme figure.';
const VARIATIONS = 'écris le tableau avec \\tkzTabInit, puis \\tkzTabLine et \\tkzTabVar.';

export const COMMENT_ADVICE =
  'Un commentaire LaTeX serait montré aux élèves : supprime-le, ou écris \\% pour le signe %.';

/** What to write instead of the LaTeX that lays out a document, by command or environment name. */
const INSTEAD: [names: RegExp, advice: string][] = [
  [/^(item|enumerate|itemize|description|list)$/, 'commence chaque ligne par 1), a) ou un tiret.'],
  [/^(textbf|bf|bfseries|underline|uline|fbox)$/, 'écris **texte** pour mettre en gras.'],
  [/^(textit|emph|it|itshape|textsl)$/, 'écris *texte* pour mettre en italique.'],
  [/^(texttt|tt|verb|verbatim|lstlisting|minted)$/, 'mets le code entre deux lignes ```.'],
  [/^((sub)*section|paragraph|chapter|title)$/, 'écris ### Titre sur sa propre ligne.'],
  [
    /^(tabular[xy]?|longtable|table|tblr|multirow)$/,
    'écris un tableau Markdown (| a | b |) ou \\begin{array} dans une formule.',
  ],
  [/^(includegraphics|figure)$/, 'ajoute l’image comme figure, ![légende](figure:…).'],
  [/^oe$/i, 'écris œ.'],
  [/^(eq|page)?ref$/, 'écris le numéro lui-même, comme (1).'],
  [/^(href|url)$/, 'écris le lien [texte](https://…), hors de toute formule.'],
  [/^(tablvar|variations|Rnode|ncline|tkzTab[A-Za-z]*)$/, VARIATIONS],
  [/^((small|med|big)skip|par|newline|linebreak|newpage|vspace)$/, 'laisse une ligne vide.'],
  [
    /^(center|centering|flush(left|right)|minipage|multicols|noindent|hfill|hspace|q?quad|setlength|sisetup|document(class)?|usepackage)$/,
    'supprime cette commande, la mise en page est automatique.',
  ],
];

export const isDrawing = (name: string) =>
  /^(tikz.*|circuitikz|axis|draw|node|ps[a-z]+|[ru]put|chemfig|picture)$/.test(name);

/** The message for a known piece of document LaTeX, typed as `shown`. */
export function adviceFor(name: string, shown: string): string | undefined {
  if (isDrawing(name)) return DRAWING;
  const advice = INSTEAD.find(([names]) => names.test(name))?.[1];
  return advice && `${shown} n’est pas pris en charge ici : ${advice}`;
}
