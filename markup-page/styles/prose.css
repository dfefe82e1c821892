p,
ul,
blockquote,
.box {
  margin: 0.5em 0 0;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 0.9em 0 0;
  font-size: var(--size-lead);
  font-weight: 600;
}

.prose > :first-child,
.prose > section:first-child > :first-child {
  margin-top: 0;
}

strong,
th {
  font-weight: 600;
}

a {
  color: var(--brand);
}

ul {
  padding-left: 1.1em;
  list-style-type: '–  ';
}

li + li {
  margin-top: 0.2em;
}

li.nested {
  margin-left: 1.1em;
}

blockquote {
  padding-left: 0.75em;
  border-left: 3px solid var(--border);
}

hr {
  margin: 0.9em 0;
  border: 0;
  border-top: 1px solid var(--border);
}

code,
pre {
  border-radius: 4px;
  background: var(--muted-tint);
  font:
    0.875em/1.5 ui-monospace,
    Menlo,
    monospace;
}

code {
  padding: 0.1em 0.25em;
  white-space: pre-wrap;
}

pre {
  margin: 0;
  padding: 0.5em 0.75em;
}

.problem {
  background: var(--danger-tint);
  color: var(--danger);
}

table {
  border-collapse: collapse;
}

.grid {
  min-width: 100%;
  font-size: 0.9375em;
  line-height: 1.3;
  text-align: center;
}

.grid th,
.grid td {
  padding: 0.35em 0.4em;
  border: 1px solid var(--field-border);
}

.grid th {
  background: var(--muted-tint);
}

[data-split]::before {
  content: attr(data-split);
  display: block;
  margin-top: 0.9em;
  padding-top: 0.2em;
  border-top: 1px dashed var(--brand);
  color: var(--brand);
  font-size: var(--size-caption);
  font-weight: 600;
}

[data-split]:first-child::before {
  margin: 0;
  border: 0;
}
