import { renderMarkup } from '@/core/markup/render';

import { clean, count, tex, visibleText } from './reading';

test.each([
  '2*3*4',
  '(a+b)*(c+d)*e',
  '2**3**4',
  'R* et N*',
  '- 5 + x',
  '+ 3 = y',
  '> 0',
  '> x + 1',
  'On a (*), donc par (*), y = 3',
  'sur ℝ+*, puis sur ℝ-*.',
  '[A]_{0} et [B]_{0}',
  '% massique : 12 %',
  '____',
  'Le ____ de f est ____.',
  'a__b__c, __,__',
  'u_n et v_n',
  tex`R\{0}`,
  '    en retrait',
  '[AB]: segment',
  '[AB](d)',
  '<script>alert(1)</script>',
  '<img src=x onerror=alert(1)>',
  '[a](javascript:alert(1))',
])('%s stays text, with no character lost', (source) => {
  const html = clean(source);
  expect(visibleText(html)).toBe(source.trim());
  expect(html.match(/<\w+/g)).toEqual(['<p']);
});

test('bold, italics and line breaks are kept', () => {
  expect(clean('**gras**, *penché*\nl’_autre_')).toBe(
    '<p><strong>gras</strong>, <em>penché</em><br>\nl’<em>autre</em></p>\n',
  );
});

test('italics may end on a sign', () => {
  expect(clean('*ion H+*, puis')).toContain('<em>ion H+</em>');
});

test('no line breaks before French punctuation or inside a number', () => {
  expect(clean('« 1 250 000 F » ou 2 12 ?').replace(/\u00A0/g, '~')).toContain(
    '«~1~250~000 F~» ou 2 12~?',
  );
});

test('a list ends at the first line that is not part of it', () => {
  expect(clean('Une urne\n- 5 boules rouges\n- 3 vertes\nOn tire.').replace(/\n/g, '')).toBe(
    '<p>Une urne</p><ul><li>5 boules rouges</li><li>3 vertes</li></ul><p>On tire.</p>',
  );
});

test('a program keeps its indentation and its dollars', () => {
  expect(clean('```python\nif a < 1:\n    b = "$"\n```')).toContain(
    '<pre>if a &lt; 1:\n    b = &quot;$&quot;</pre>',
  );
});

describe('a Markdown table', () => {
  const cellsOf = (html: string) => html.match(/<td.*?<\/td>/g).map(visibleText);

  test('keeps a formula with bars in its cell', () => {
    const html = clean(`| a | b | c |\n|---|---|---|\n${tex`| $\|x\|$ | $|x-1|$ | \|y\| |`}`);
    expect(cellsOf(html)).toEqual(['∥x∥', '∣x−1∣', '|y|']);
  });

  test('needs no blank line around it', () => {
    const html = clean('Voici\n| a |\n|---|\n| 1 |\nCalculer.');
    expect(cellsOf(html)).toEqual(['1']);
    expect(count(html, '<p>')).toBe(2);
  });

  test('reports a cell too many, and still shows it', () => {
    const { html, problems } = renderMarkup('$$\nx\n$$\n| a | b |\n|---|---|\n| 1 | 2 | 3 |');
    expect(problems).toEqual([{ line: 6, message: expect.stringContaining('3 cases pour 2') }]);
    expect(cellsOf(html)).toEqual(['1', '2 | 3']);
  });

  test('reports a missing line of dashes', () => {
    expect(renderMarkup('| a | b |\n| 1 | 2 |').problems[0].message).toContain('|---|');
  });
});

test('pictures are listed once each, with a caption that may hold an interval', () => {
  const { html, figureIds, problems } = renderMarkup(
    '![Sur [0 ; 1[](figure:a-1) ![b](figure:B_2) ![c](figure:a-1) ![d](https://a.example/d.png)',
  );
  expect({ figureIds, problems }).toEqual({ figureIds: ['a-1', 'B_2'], problems: [] });
  expect(html).toContain('<img data-figure="a-1" alt="Sur [0 ; 1[">');
  expect(html).toContain('<img src="https://a.example/d.png" alt="d">');
});

test('an https link keeps its address whole', () => {
  expect(clean('[cours](https://a.example/$a_b_$?x="&y)')).toContain(
    '<a href="https://a.example/$a_b_$?x=&quot;&amp;y">cours</a>',
  );
});
