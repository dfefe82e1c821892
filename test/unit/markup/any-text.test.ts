import fc from 'fast-check';

import { renderMarkup } from '@/core/markup/render';

import { tex, visibleText } from './reading';

const SETTINGS = { seed: 20270108, numRuns: 1500 };

const ATTACKS = [
  '<script>alert(1)</script>',
  '<img src=x onerror=alert(1)>',
  '" onclick="alert(1)',
  'javascript:alert(1)',
  '</span><iframe>',
  '&lt;b&#62;',
  '\uFDD00\uFDD1',
  '&#xFDD0;0&#xFDD1;',
];
const SYNTAX = [
  ...tex`$ $$ \( \) \[ \] { } [ ] ( ) ^ _ & \\ \ % # #1 * ** | , ; / - + > ! x 1 é ’ ² √ 1) a)
  \frac \left \text \begin \def\a \a \qty \per \systeme \begin{array} \end{array} \tkzTabLine
  constructor __proto__ figure:a https://a.example`.split(/\s+/),
  ...['`', '```\n', ' ', '\n', '\n\n', '\r\n', '\0'],
];
const FRAMES = [
  ...tex`$@$ $$@$$ {@} **@** $\text{@}$ $\ce{@}$ $\color{@}x$ $\href{@}{x}$ $\htmlStyle{@}{x}$
  $\includegraphics{@}$ $\si{@}$ $\verb|@|$ ![@](figure:a) ![a](@) ![a](https://a@) [@](https://a)
  [a](@) [a](https://a@) \newcommand{\a}{@}$\a$ $\begin{array}{@}x\end{array}$ $\begin{@}$
  \tkzTabInit{@/1}{0,@} \tkzTabInit{x/1,f/1}{0,1}\tkzTabVar{-/@,+/}`.split(/\s+/),
  '\n| @ |\n|---|\n| @ |\n',
  '\n1) @\n',
  '\n- @\n',
];

const { text } = fc.letrec<{ text: string; part: string }>((tie) => ({
  text: fc.array(tie('part'), { maxLength: 6 }).map((parts) => parts.join('')),
  part: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(...SYNTAX),
    fc.constantFrom(...ATTACKS),
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc
      .tuple(fc.constantFrom(...FRAMES), tie('text'))
      .map(([frame, inner]) => frame.split('@').join(inner)),
  ),
}));

const TAG = /<\/?([a-z\d]+)((?:\s+[\w-]+=(?:"[^"<>]*"|'[^'<>]*'))*)\s*\/?>/g;
const OUR_TAGS =
  /^(p|br|hr|h[1-6]|em|strong|a|ul|li|blockquote|code|pre|section|div|span|img|table|thead|tbody|t[rhd]|svg|path|line|math|semantics|annotation|m(?!eta|arquee)[a-z]+)$/;

function foreignMarkup(html: string): string[] {
  const foreign: string[] = [];
  const betweenTags = html.replace(TAG, (tag, name, attributes) => {
    if (!OUR_TAGS.test(name)) foreign.push(tag);
    for (const [, key, value] of attributes.matchAll(/([\w-]+)="([^"]*)"/g)) {
      const loads = /^(href|src)$/.test(key) && !/^https:\/\//i.test(value);
      if (key.startsWith('on') || loads || (key === 'style' && value.includes('url(')))
        foreign.push(tag);
    }
    return '';
  });
  return [...foreign, ...(betweenTags.match(/<.{0,40}/g) ?? [])];
}

test('no text makes the renderer throw, lets markup through or points past its last line', () => {
  fc.assert(
    fc.property(text, (source) => {
      const { html, problems } = renderMarkup(source);
      expect(foreignMarkup(html)).toEqual([]);
      const lines = source.split(/\r\n?|[\n\v\f\u2028\u2029]/).length;
      expect(problems.filter(({ line }) => line < 1 || line > lines)).toEqual([]);
    }),
    SETTINGS,
  );
});

test('every word of a text is shown, whatever signs stand around it', () => {
  const signs = [...'$*_|#>-`[](){}%&^', '\n', '\n\n', '$$', '1) ', '```\n', '\n|-|\n', ': '];
  const gaps = fc.array(fc.array(fc.constantFrom(...signs, ' '), { maxLength: 3 }), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(gaps, (between) => {
      const words = between.map((_, index) => `Z${String.fromCharCode(97 + index)}`);
      const source = between.map((gap, index) => `${gap.join('')}x${words[index]}`).join('');
      const shown = visibleText(renderMarkup(source).html);
      expect(words.filter((word) => !shown.includes(word))).toEqual([]);
    }),
    SETTINGS,
  );
});
