const EXAMPLES = {
  formulas: ['$x^2 + u_{n+1}$', '$\\dfrac{1}{\\sqrt{2}}$', '$x \\in ]0 ; 2,5]$', '$\\vec{AB}$'],
  centred: ['$$\\int_0^1 x\\,dx$$'],
  sciences: ['$\\qty{9,8}{m.s^{-2}}$', '$\\ce{C + O2 -> CO2}$'],
  text: ['**Partie A**', '*Rappel*'],
  questions: [],
} satisfies Record<string, string[]>;

type Topic = keyof typeof EXAMPLES;

/** The notation, as markup: each example as it is typed, then as it is drawn. */
export function cribSource(explain: (topic: Topic) => string): string {
  return (Object.keys(EXAMPLES) as Topic[])
    .flatMap((topic) => [
      explain(topic),
      ...EXAMPLES[topic].map((each) => `\`${each}\`\u2003${each}`),
    ])
    .join('\n\n');
}
