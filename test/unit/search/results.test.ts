import { SORTS } from '@/core/listing/sorts';

import { bracketed, shelfOf } from './shelf';

describe('ranking', () => {
  test('a title comes before a lesson, and a lesson before a statement', () => {
    const { titles } = shelfOf([
      { title: 'Énoncé', statement: 'Dérivée, dérivée, dérivée.', relevance: 5 },
      { title: 'Leçon', lesson: 'Dérivées', relevance: 4 },
      { title: 'Dérivation en chaîne', relevance: 2 },
      { title: 'Le signe de la dérivée d’un long polynôme', relevance: 1 },
    ]);
    expect(titles('dérivée')).toEqual([
      'Le signe de la dérivée d’un long polynôme',
      'Dérivation en chaîne',
      'Leçon',
      'Énoncé',
    ]);
  });

  test('a title typed whole comes first', () => {
    const all = ['Dérivée', 'Dérivée seconde', 'Dérivée 2', 'Dérivée 21', 'Dérivée et tangente'];
    const { titles } = shelfOf(all.map((title, createdAt) => ({ title, createdAt })));
    expect(all.map((title) => titles(title)[0])).toEqual(all);
  });

  test('a lesson’s exercises come most relevant first', () => {
    const { titles } = shelfOf([
      { title: 'Utile', lesson: 'Suites', relevance: 3, statement: 'Une suite.' },
      { title: 'Essentiel', lesson: 'Suites', relevance: 5 },
    ]);
    expect(titles('suites')).toEqual(['Essentiel', 'Utile']);
  });
});

describe('why it matched', () => {
  const aside = 'Le chauffeur roule depuis le matin sur une longue route droite et mouillée.';
  const { search } = shelfOf([
    {
      title: 'Freinage d’un car rapide',
      lesson: 'Travail et puissance',
      statement: `Son énergie est grande. ${aside} Appliquer le théorème de l’**énergie cinétique** avec $v_0^2$. ${aside} Une phase, un pH.`,
    },
  ]);
  const shown = (text: string) => {
    const [{ title, lessonTitle, excerpt }] = search(text).hits;
    return [title, lessonTitle, excerpt].map(bracketed);
  };

  test('the title and the lesson are marked, and then need no excerpt', () => {
    expect(shown('un car rapid puisance')).toEqual([
      'Freinage d’un [car rapide]',
      'Travail et [puissance]',
      '',
    ]);
  });

  test('the excerpt is the passage with the most words of the query', () => {
    expect(shown('energie cinetik')[2]).toBe(
      '… Appliquer le théorème de l’[énergie cinétique] avec v₀². Le chauffeur roule depuis le matin …',
    );
  });

  test('pH is marked, and not the words that merely start like it', () => {
    expect(shown('ph')[2]).toBe('… et mouillée. Une phase, un [pH].');
  });
});

describe('many matches', () => {
  const { search } = shelfOf(
    Array.from({ length: 45 }, (_, at) => ({
      title: at < 42 ? 'Tangente' : 'Autre',
      statement: 'Tracer la tangente.',
      complexity: at < 42 ? 'easy' : 'hard',
      likeCount: at === 44 ? 9 : 0,
    })),
  );

  test.each([undefined, ...SORTS])('pages sorted by %s hold each match once', (sort) => {
    const pages = [0, 1, 2, 3].map((page) => search('tangente', { sort, page }));
    expect(pages.map(({ hits }) => hits.length)).toEqual([20, 20, 5, 0]);
    expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, true, false, false]);
    expect(new Set(pages.flatMap(({ hits }) => hits.map((hit) => hit.exercise.id))).size).toBe(45);
  });

  test('a filter reaches past the first page, and the tallies ignore it', () => {
    const { hits, total, tallies } = search('tangente', { filters: { complexities: ['hard'] } });
    expect(hits.map((hit) => hit.exercise.id)).toEqual(['e42', 'e43', 'e44']);
    expect(total).toBe(3);
    expect(tallies).toEqual([
      { complexity: 'easy', relevance: 3, answerKeyStatus: 'none', count: 42 },
      { complexity: 'hard', relevance: 3, answerKeyStatus: 'none', count: 3 },
    ]);
  });

  test('a chosen sort overrides the ranking', () => {
    expect(search('tangente', { sort: 'liked' }).hits[0].exercise.id).toBe('e44');
  });
});
