/** A mistake of the writer's. The message is in French and says what to write instead. */
export class NotationError extends Error {
  /** The text at fault, which locates the line inside a long formula or table. */
  readonly culprit: string;

  constructor(message: string, culprit = '') {
    super(message);
    this.culprit = culprit;
  }
}
