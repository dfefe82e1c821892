import { spellingOf, splitWords } from '@/core/search/words';

/** An e-mail address, or the eight digits of the shortest mobile numbers, however they are spaced. */
const CONTACT = /\S@\S|(?:\d[\s./()\p{Pd}\p{Cf}]*){8}/u;

const spellings = (text: string) => splitWords(text).map(spellingOf);

/** Whether a report's comment would still lead to its author once the report is unlinked. */
export function isSigned(comment: string, displayName: string): boolean {
  const written = new Set(spellings(comment));
  return CONTACT.test(comment) || spellings(displayName).some((name) => written.has(name));
}
