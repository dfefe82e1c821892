.figure {
  display: block;
  margin: 0.5em 0;
}

.figure img {
  display: block;
  width: 100%;
  max-width: 30rem;
  max-height: 30rem;
  margin: 0 auto;
  background: var(--surface);
  object-fit: contain;
  cursor: zoom-in;
}

.caption,
.figure[data-notice] img {
  display: none;
}

.figure[data-notice] {
  padding: 1em;
  border-radius: var(--radius-field);
  background: var(--muted-tint);
  font-size: var(--size-body);
  text-align: center;
}

.figure[data-notice] .caption {
  display: block;
}

.figure[data-notice]::after {
  content: attr(data-notice);
  color: var(--muted);
  font-size: var(--size-caption);
}
