export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

export function optionsOf<T>(values: readonly T[], labelOf: (value: T) => string): Option<T>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}
