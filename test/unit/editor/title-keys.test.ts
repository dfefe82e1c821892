import { keysToSeek, titleKeysOf, titleMatches } from '@/core/editor/title-keys';

/** The server's query, then the phone's check. */
function isFound(title: string, typed: string) {
  return keysToSeek(typed).every((key) => titleKeysOf(title)[key]) && titleMatches(title, typed);
}

const TITLE = 'Dérivée d’un polynôme et pH du cœur, série 4521';

test.each(['derivee', 'POLYNÔME dér', "d'un poly", 'pH', 'coeur', 'polynome e', '4521', TITLE])(
  '%s finds the title',
  (typed) => expect(isFound(TITLE, typed)).toBe(true),
);

test.each(['dérivation', 'polygone', 'nôme', '4522', 'dérivée suite'])('%s does not', (typed) =>
  expect(isFound(TITLE, typed)).toBe(false),
);

test('a title is found at each letter typed, from the third', () => {
  const title = 'Variations et extremums locaux';
  for (let length = 3; length <= title.length; length += 1) {
    expect(isFound(title, title.slice(0, length))).toBe(true);
  }
});

test('among 6,000 titles that start alike, the server returns only a few', () => {
  const keys = keysToSeek('Exercice 4521');
  const stored = Array.from({ length: 6_000 }, (_, n) => titleKeysOf(`Exercice ${n}`));
  expect(stored.filter((each) => keys.every((key) => each[key]))).toHaveLength(11);
});
