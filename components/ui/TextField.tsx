import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { accents } from '@/constants/design';

import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, labelHidden, error, hint, counter, className, leading, trailing, ...input } =
    props;
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, labelHidden, error, hint, counter, className }}>
      <View className={fieldBox({ invalid: !!error, focused, locked: input.readOnly })}>
        {leading && <View className="-mr-1 pl-3">{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={accents.muted.color}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // iOS leaves a box that scrolls by itself under the keyboard, so only a fixed one does.
          scrollEnabled={StyleSheet.flatten(input.style)?.height !== undefined}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={`min-w-0 flex-1 self-stretch px-3 py-2.5 font-regular text-lead text-text web:outline-none web:placeholder-shown:text-text ${input.multiline ? 'min-h-20 web:[field-sizing:content]' : ''}`}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
