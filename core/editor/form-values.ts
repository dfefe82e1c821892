import type { z } from 'zod';

/** What a form holds: all that was typed, valid or not, and the version that it started from. */
export type FormValues = { baseVersion: number | string };

/** `shape` admits whatever the fields can hold; `rules` turn that into what may be saved. */
export interface FormModel<Values extends FormValues, Input> {
  name: string;
  shape: z.ZodType<Values>;
  rules: z.ZodType<Input, Values>;
}

/** Anything but digits becomes a number that no schema accepts, so the field's own message shows. */
export function typedNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

function isEqual(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  return Object.keys({ ...a, ...b }).every((key) =>
    isEqual(Reflect.get(a, key), Reflect.get(b, key)),
  );
}

export function isSameContent(a: object, b: object): boolean {
  return isEqual({ ...a, baseVersion: 0 }, { ...b, baseVersion: 0 });
}

/** A new form's values, with those that the last one passed on. */
export function startingValues<Values>(shape: z.ZodType<Values>, blank: Values, start: object) {
  return shape.safeParse({ ...blank, ...start }).data ?? blank;
}
