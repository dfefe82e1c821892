.variation-table {
  --line: 1px solid var(--field-border);
  width: 100%;
  max-width: 34em;
  margin: 0 auto;
  font-size: 0.875em;
  line-height: 1.2;
  text-align: center;
}

.variation-table tr,
.variation-table th {
  border: var(--line);
}

.variation-table th {
  width: 1px;
  padding: 0.3em;
  font-size: 0.9em;
  font-weight: 400;
}

.variation-table th .katex {
  font-size: 1.2em;
}

/* The values of x take the width that they need, and the intervals share the rest. */
.point,
.interval {
  position: relative;
  padding: 0.4em 0;
}

/* `--axis` is where the rule or the double bar under a value of x stands. */
.point {
  --axis: 50%;
  width: 1px;
  padding-inline: 0.1em;
  white-space: nowrap;
}

.interval {
  min-width: 1.5em;
}

.point:first-of-type {
  --axis: 0.62em;
  padding-left: 0.35em;
  text-align: left;
}

.point:last-child {
  --axis: calc(100% - 0.62em);
  padding-right: 0.35em;
  text-align: right;
}

.rule,
.double-bar {
  position: absolute;
  top: 0;
  bottom: 0;
  left: var(--axis);
  transform: translateX(-50%);
}

.rule {
  border-left: 1px dotted var(--field-border);
}

.double-bar {
  z-index: 1;
  width: 2px;
  border: solid var(--text);
  border-width: 0 1px;
  background: var(--ground);
}

.excluded,
.ends-zone::before,
.starts-zone::after {
  content: '';
  position: absolute;
  inset: 0;
  background: repeating-linear-gradient(135deg, var(--field-border) 0 10%, transparent 10% 50%) 0
    0 / 8px 8px fixed;
}

.ends-zone::before {
  right: calc(100% - var(--axis));
}

.starts-zone::after {
  left: var(--axis);
}

.values {
  position: relative;
  z-index: 1;
  display: grid;
  min-height: 4.6em;
}

/* Limits stand on each side of the double bar. At an end of the table there is only one side. */
.split {
  grid-template-columns: 1fr 1fr;
  column-gap: 0.7em;
  width: max-content;
  margin: 0 auto;
}

.split > :first-child {
  text-align: right;
}

.split > :last-child {
  text-align: left;
}

.point:first-of-type .split,
.point:last-child .split {
  grid-template-columns: auto auto;
}

.point:first-of-type .split {
  margin-left: 0;
}

.point:last-child .split {
  margin-right: 0;
}

.high {
  align-self: start;
}

.low {
  align-self: end;
}

.values .formula {
  background: var(--ground);
}

.arrow {
  position: absolute;
  top: 1.3em;
  left: 0.1em;
  width: calc(100% - 0.2em);
  height: calc(100% - 2.6em);
  overflow: visible;
  stroke: var(--text);
  marker-end: url(#arrow-head);
}
