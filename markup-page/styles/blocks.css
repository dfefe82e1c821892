/* The app scrolls; the page only ever takes the height of its content. */
html {
  overflow: hidden;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
  color: var(--text);
  font:
    1rem/1.5 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

.blocks > * + * {
  margin-top: 12px;
}

.plain {
  --ground: var(--background);
}

.card,
.instructions {
  position: relative;
  padding: 12px 14px;
  border-radius: var(--radius-card);
}

.card {
  --ground: var(--surface);
  border: 1px solid var(--border);
  background: var(--ground);
}

.instructions {
  --ground: var(--brand-tint);
  padding-left: calc(24px + 1.5em);
  background: var(--ground);
  font-size: var(--size-body);
  line-height: 1.45;
}

.heading {
  margin: 0;
  color: var(--brand);
  font-size: var(--size-body);
  font-weight: 600;
}

.card > .heading {
  margin-bottom: 4px;
}

.bulb {
  position: absolute;
  left: 13px;
  width: 1.5em;
  height: 1.5em;
  fill: none;
  stroke: var(--brand);
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.rehearsal {
  position: absolute;
  top: 0;
  width: 320px;
  visibility: hidden;
}

.shapes {
  position: absolute;
}
