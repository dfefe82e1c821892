/* The padding keeps an integral's bounds from being clipped. */
.scrolls {
  position: relative;
  display: flex;
  align-items: baseline;
  padding: 0.35em 0;
  overflow: auto hidden;
  scrollbar-width: thin;
}

.scrolls > * {
  flex: none;
}

.scrolls > table {
  width: min-content;
}

/* A phone hides its scroll bars, so a fade and a chevron show where there is more. */
.scrolls::before,
.scrolls::after {
  content: '';
  position: sticky;
  z-index: 1;
  flex: 0 0 36px;
  align-self: stretch;
  background:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 10 16'%3E%3Cpath d='m2 2 6 6-6 6' fill='none' stroke='black' stroke-opacity='.6' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E")
      right 1px center / 9px no-repeat,
    linear-gradient(to left, var(--ground) 35%, transparent);
  visibility: hidden;
  pointer-events: none;
}

.scrolls::before {
  left: -1px;
  margin-right: -36px;
  transform: scaleX(-1);
}

.scrolls::after {
  right: -1px;
  margin-left: -36px;
}

.more-before::before,
.more-after::after {
  visibility: inherit;
}
