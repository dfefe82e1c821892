.katex {
  position: static;
  font-size: 1.1em;
}

/* Signs that KaTeX's fonts lack, such as €, and the two faces that the page does without. */
.katex,
.katex .textrm {
  font-family: KaTeX_Main, Figtree, serif;
}

.katex .mathsf,
.katex .textsf {
  font-family: Figtree, sans-serif;
}

.katex .mathtt,
.katex .texttt {
  font-family: ui-monospace, Menlo, monospace;
}

/* As inline boxes, the parts of a formula stay with the bracket or the full stop beside them. */
.katex .katex-base {
  position: static;
  display: inline;
}

/* The unseen MathML costs as much to lay out as all the rest, so it waits for the first paint. */
.fresh .katex-mathml {
  display: none;
}

/* Spares the search for a system maths font. */
math {
  font-family: inherit;
}

.formula {
  white-space: nowrap;
}

/* A long formula may break where TeX would: after a relation or an operation. */
.breakable .katex-base + .katex-base::before {
  content: '\200b';
  white-space: normal;
}

.box .breakable .katex-base::before,
.scrolls.breakable .katex-base::before {
  content: none;
}

/* Keeps the fractions of two lines apart. */
.katex .katex-strut {
  margin-top: 0.15em;
}

.displayed {
  display: block;
  padding: 0.35em 0;
  text-align: center;
}

.displayed .katex-display {
  display: inline-block;
  margin: 0;
}

.katex-display > .katex > .katex-html > .katex-tag {
  position: static;
  margin-left: 1em;
}
