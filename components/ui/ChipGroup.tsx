import { View } from 'react-native';

import { Chip } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { Option } from './options';

interface Props<T> extends FieldFrameProps {
  options: Option<T>[];
  values: T[];
  onChange(values: T[]): void;
  disabled?: boolean;
}

/** Chooses any number of a few options. The values keep the options' order. */
export function ChipGroup<T>({ options, values, onChange, disabled, ...frame }: Props<T>) {
  const toggle = (tapped: T) =>
    onChange(
      options
        .map(({ value }) => value)
        .filter((value) => values.includes(value) !== (value === tapped)),
    );
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            checked={values.includes(value)}
            disabled={disabled}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
