import type { Option } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';

interface Props<T> {
  label: string;
  /** Names the choice that narrows nothing. */
  all: string;
  options: Option<T>[];
  value: T | undefined;
  onChange(value: NoInfer<T> | undefined): void;
  disabled?: boolean;
}

export function FilterSelect<T>({ all, options, value, onChange, ...field }: Props<T>) {
  const choices = [{ value: undefined, label: all }, ...options];
  return (
    <Select
      {...field}
      options={choices.map(({ label }, index) => ({ value: index, label }))}
      value={choices.findIndex((choice) => choice.value === value)}
      onChange={(index) => onChange(choices[index]?.value)}
    />
  );
}
