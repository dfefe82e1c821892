import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { FieldValues, UseFormGetValues } from 'react-hook-form';
import { Platform, type TextInput } from 'react-native';

import type { FormFieldProps } from '@/components/domain/forms/FormText';
import { useLayout } from '@/components/panels/editor/shell/useLayout';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { lineHeights } from '@/constants/design';
import {
  insertSnippet,
  type Selection,
  selectionOfLine,
  type Snippet,
} from '@/core/editor/snippets';
import type { MarkupReport } from '@/core/markup/protocol';
import { useField } from '@/hooks/useField';

import { MarkupFindings } from './MarkupFindings';
import { MarkupTools } from './MarkupTools';

const SOURCE_TYPE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
  lineHeight: lineHeights.body,
};

/** On a phone the box stays short enough to be seen whole above the keyboard. */
const BOX = {
  wide: { columns: 70, rows: { min: 6, max: 18 } },
  phone: { columns: 34, rows: { min: 7, max: 10 } },
};

function heightFor(text: string, { columns, rows }: typeof BOX.wide): number {
  const taken = text
    .split('\n')
    .reduce((sum, { length }) => sum + Math.floor(length / columns) + 1, 0);
  return (Math.min(Math.max(taken, rows.min), rows.max) + 1) * SOURCE_TYPE.lineHeight;
}

interface Props {
  label: string;
  placeholder: string;
  /** What the preview found in this text. */
  report: MarkupReport | undefined;
  readOnly: boolean;
}

/** Markdown with formulas: the tools that write it, its source, and what is wrong with it. */
export function MarkupField<Values extends FieldValues, Output>(
  props: Props & FormFieldProps<Values, Output> & { getValues: UseFormGetValues<Values> },
) {
  const { control, getValues, name, label, placeholder, report, readOnly } = props;
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  const text = String(value);
  const box = useLayout().sideBar ? BOX.wide : BOX.phone;

  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  const caret = useRef<Selection>(undefined);
  // Imposed only until the next move: held all the time, it makes Android's caret jump.
  const [imposed, setImposed] = useState<Selection>();
  useEffect(() => {
    if (imposed) input.current?.focus();
  }, [imposed]);

  function select(selection: Selection): void {
    caret.current = selection;
    setImposed(selection);
  }

  function insert(snippet: Snippet): void {
    // A picture can arrive after its tab was left, when `text` is no longer what the form holds.
    const current = String(getValues(name));
    const at = caret.current ?? { start: current.length, end: current.length };
    const inserted = insertSnippet(current, at, snippet);
    onChange(inserted.text);
    select(inserted.selection);
  }

  return (
    <FieldFrame label={label}>
      {!readOnly && <MarkupTools onInsert={insert} />}
      <TextField
        {...{ label, placeholder, readOnly, onBlur }}
        ref={input}
        labelHidden
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={(typed) => {
          setImposed(undefined);
          onChange(typed);
        }}
        selection={imposed}
        onSelectionChange={({ nativeEvent }) => {
          caret.current = nativeEvent.selection;
          setImposed(undefined);
        }}
        error={error}
        style={[SOURCE_TYPE, { height: heightFor(text, box) }]}
      />
      <MarkupFindings
        report={text.trim() ? report : undefined}
        onShowLine={(line) => select(selectionOfLine(text, line))}
      />
    </FieldFrame>
  );
}
