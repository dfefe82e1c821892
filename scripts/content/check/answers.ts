import { all, create, type MathNode } from 'mathjs';

import type { Passage, FileProblem } from '@/scripts/content/problems';

// The default absolute tolerance, 1e-15, would make all charges and photon energies equal.
const math = create({ ...all }, { absTol: 0 });

/** These would change what the checks after them compute. */
const LASTING = ['config', 'createUnit', 'import'];

const show = (value: unknown) => math.format(value, { precision: 14 });

/** What the left of a failed comparison came to, which is what its author needs to see. */
function describeLeftSide(claim: MathNode, scope: Map<string, unknown>): string {
  const [left, right] = math.isOperatorNode(claim) ? claim.args : [];
  return left && right ? ` : le membre de gauche vaut ${show(left.evaluate(scope))}` : '';
}

function faultOf(expression: string): string | undefined {
  const check = math.parse(expression);
  const [lasting] = check.filter((node) => math.isSymbolNode(node) && LASTING.includes(node.name));
  if (lasting) return `ne peut pas utiliser ${lasting.toString()}`;
  const scope = new Map<string, unknown>();
  // Step by step, because mathjs drops a false result that is followed by a semicolon.
  const steps = math.isBlockNode(check) ? check.blocks.map(({ node }) => node) : [check];
  for (const step of steps) {
    const value: unknown = step.evaluate(scope);
    const prepares = step.type.endsWith('AssignmentNode') && step !== steps.at(-1);
    if (prepares || value === true) continue;
    if (value === false) return `est fausse${describeLeftSide(step, scope)}`;
    return `donne ${show(value)} au lieu de true : écris une comparaison, avec == ou deepEqual`;
  }
  return undefined;
}

export function findAnswerProblems({ file, line, text }: Passage): FileProblem[] {
  const problem = (fault: string) => [
    { file, line, message: `La vérification « ${text} » ${fault}.` },
  ];
  try {
    const fault = faultOf(text);
    return fault ? problem(fault) : [];
  } catch (error) {
    return problem(`ne se calcule pas (${error instanceof Error ? error.message : error})`);
  }
}
