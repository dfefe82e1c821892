export { SignedInShell as default } from '@/components/panels/shell/SignedInShell';

/** Puts Home under any page that a link opens, so that Back leads there. */
export const unstable_settings = { anchor: '(tabs)' };
