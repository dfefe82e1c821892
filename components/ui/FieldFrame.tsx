import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** For a field whose purpose is plain to see; it is still read out. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Beside the label: `29/500`. */
  counter?: string;
  className?: string;
}

/** The label over a control, and its error or hint under it. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, labelHidden, error, hint, counter, className = '', children } = props;
  return (
    <View className={`gap-2 ${className}`}>
      {!labelHidden && (
        <View className="flex-row items-end justify-between gap-2">
          <Text strong className="shrink">
            {label}
          </Text>
          {counter && (
            <Text size="caption" tone="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
      {children}
      {error ? (
        // A phone ignores `aria-live` on a text.
        <View role="alert" aria-live="polite" collapsable={false}>
          <Text size="caption" tone="danger">
            {error}
          </Text>
        </View>
      ) : (
        hint && (
          <Text size="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function fieldBox(state: { invalid?: boolean; focused?: boolean; locked?: boolean }) {
  const idle = state.focused ? 'border-brand' : 'border-fieldBorder';
  const width = state.focused ? 'border-2' : 'border p-px';
  const ground = state.locked ? 'bg-muted-tint' : 'bg-surface';
  return `min-h-control flex-row items-center rounded-field ${width} ${ground} ${state.invalid ? 'border-danger' : idle}`;
}
