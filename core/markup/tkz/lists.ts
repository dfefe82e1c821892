/** Splits a tkz-tab list. A separator inside braces or a formula belongs to its entry. */
export function splitList(list: string, separator: ',' | '/'): string[] {
  const entries = [''];
  let depth = 0;
  let inFormula = false;
  for (const token of list.replace(/(^|[\s,])%.*\n/g, '$1').match(/\\[^]|[^]/g) ?? []) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    if (token === '$') inFormula = !inFormula;
    if (token === separator && depth === 0 && !inFormula) entries.push('');
    else entries[entries.length - 1] += token;
  }
  return entries.map((entry) => entry.trim());
}
