import { renderMarkup } from '@/core/markup/render';

import { clean, visibleText } from './reading';

const linesOf = (html: string) =>
  html
    .split(/<\/p>|<br>/)
    .map(visibleText)
    .filter(Boolean);
const sectionsOf = (source: string) =>
  clean(source)
    .split(/<section[^>]*>/)
    .map(visibleText);

test('each question keeps its own line and the label that was typed', () => {
  const lines = ['Soit f.', '1) Un', 'a) petit', 'b) autre', '4. Quatre', '7°) Sept', 'a. encore'];
  expect(linesOf(clean(lines.join('\n')))).toEqual(lines);
});

test.each([
  ['1) a\n2. b\n3°) c', '1 2 3'],
  ['1- Calculer\n2/ En déduire\n3° Tracer', '1 2 3'],
  ['**1)** a\n**2) Titre**\n### 3) c\nQuestion 4 : d', '1 2 3 4'],
  ['1) a) x\n1) b) y\n2) a) z\nb) t', '1 2'],
  ['1.1. Calculer\n1.2. Déduire\n2.1. Tracer', '1 2'],
  ['1) Étapes :\n1. peser\n2. verser\n2) Conclure', '1 2'],
  ['1. Étapes :\n   1. peser\n   2. verser\n2. Conclure', '1 2'],
  ['Partie A\n1) a\n2) b\nPartie B\n1) c', '1 2 1'],
  ['1- a- Un\nb- Deux\n2/ a/ Trois', '1 2'],
  ['1-Calculer u\n2- x = 3\n3- V = 2 L\n1- x = 0\n2-Méthylbutane et eau', '1 2 3'],
  ['A.1. Un\nA.2.1. Deux\nA.2.2. Trois\nB.2.1. Quatre', '1 2 2'],
  ['I- 1) Un\n2) Deux\nII- 1) Trois', '1 2 1'],
  ['Q1 Calculer\nQ2 : Déduire\nQ3 : 15', '1 2'],
  ['1a. Calculer\n1.b Déduire\n2a. Tracer', '1 2'],
  ['1) Choisir\nA. 2.5 Hz\nB) 3.5 Hz\n2) Conclure', '1 2'],
  ['1.5 kg de riz\n2 - x = 3\n3/4 du total\n2024. Une année', ''],
  ['```\n1) a\n```\n\n> 2) b', ''],
  ['a) x\nb) y', ''],
])('%j has the questions [%s]', (source, labels) => {
  expect(renderMarkup(source).questions.join(' ')).toBe(labels);
});

test.each(['### Partie B', '**Partie B**', 'Partie B'])('%s opens with its question', (title) => {
  expect(sectionsOf(`Intro\n1) Un\nSuite\n${title}\nSoit g.\n2) Deux`)).toEqual([
    'Intro',
    '1) Un Suite',
    'Partie B Soit g. 2) Deux',
  ]);
});

test.each(['B/', 'B) Étude de g', 'Exercice 2'])('%s opens when the numbers restart', (title) => {
  expect(sectionsOf(`1) Un\n${title}\n1) Deux`)).toEqual(['', '1) Un', `${title} 1) Deux`]);
});

test('a number alone on its line opens with its sub-questions', () => {
  expect(sectionsOf('1.1 On trouve\n2.5\n2.1\n2.1.1 On pèse')).toEqual([
    '',
    '1.1 On trouve 2.5',
    '2.1 2.1.1 On pèse',
  ]);
});

test('a remark or a result in bold stays with the question that it ends', () => {
  expect(sectionsOf('1) Un\n### Remarque\nNote\n2) Deux\n\n**Résultat**\n\n3) Trois')).toEqual([
    '',
    '1) Un Remarque Note',
    '2) Deux Résultat',
    '3) Trois',
  ]);
});
