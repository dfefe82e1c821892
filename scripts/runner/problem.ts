/** Something that whoever ran the command can mend, so it is shown without a stack trace. */
export class Problem extends Error {}
