/** The ids with this one added at the end, or taken out. */
export function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/** The ids with this one a place earlier or later. At either end it stays. */
export function moved(ids: string[], id: string, step: -1 | 1): string[] {
  const others = ids.filter((other) => other !== id);
  others.splice(Math.max(0, ids.indexOf(id) + step), 0, id);
  return others;
}
