import { useRef, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { colors, radii } from '@/constants/design';

import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { Option } from './options';
import { OptionChoice, SelectOption } from './SelectOption';
import { Text } from './Text';
import { useListKeys } from './useListKeys';
import { useListPlacement } from './useListPlacement';

export interface SelectProps<T> extends FieldFrameProps {
  options: Option<T>[];
  value: T | undefined;
  onChange(value: NoInfer<T>): void;
  placeholder?: string;
  disabled?: boolean;
}

const LIST_STYLE = {
  borderRadius: radii.field,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  overflow: 'hidden',
} as const;

/** The library places the list. Its own button and rows have no roles, so these replace them. */
export function Select<T extends string | number>(props: SelectProps<T>) {
  const { options, value, onChange, placeholder, disabled, ...frame } = props;
  const dropdown = useRef<IDropdownRef>(null);
  const [open, setOpen] = useState(false);
  const { field, chooseSide, side, offsets } = useListPlacement();
  const chosenAt = options.findIndex((option) => option.value === value);
  const chosen = options[chosenAt];
  useListKeys(field, open, chosenAt);

  function choose(choice: unknown): void {
    dropdown.current?.close();
    onChange(choice as T);
  }

  return (
    <FieldFrame {...frame}>
      <View>
        <View aria-hidden className="invisible absolute inset-0">
          <OptionChoice value={{ chosen: value, choose }}>
            <Dropdown
              ref={dropdown}
              data={options}
              labelField="label"
              valueField="value"
              onChange={(option: Option<T>) => choose(option.value)}
              onFocus={() => setOpen(true)}
              onBlur={() => setOpen(false)}
              autoScroll={false}
              inverted={false}
              style={{ flex: 1 }}
              dropdownPosition={side}
              containerStyle={[LIST_STYLE, offsets]}
              flatListProps={{
                role: 'menu',
                accessibilityLabel: frame.label,
                initialNumToRender: options.length,
                CellRendererComponent: SelectOption,
              }}
            />
          </OptionChoice>
        </View>
        <Pressable
          ref={field}
          role="combobox"
          aria-label={frame.label}
          aria-expanded={open}
          accessibilityValue={{ text: chosen?.label }}
          // VoiceOver sees the library's list as one element, so each option is an action too.
          accessibilityActions={
            disabled ? [] : options.map(({ label }) => ({ name: label, label }))
          }
          onAccessibilityAction={({ nativeEvent }) => {
            const option = options.find(({ label }) => label === nativeEvent.actionName);
            if (option) onChange(option.value);
          }}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            chooseSide();
            dropdown.current?.open();
          }}
          className={`${fieldBox({ invalid: !!frame.error, focused: open, locked: disabled })} active:opacity-70`}
        >
          <Text
            size="lead"
            tone={chosen ? 'plain' : 'muted'}
            numberOfLines={1}
            className="flex-1 pl-3 pr-1"
          >
            {chosen?.label ?? placeholder}
            {chosen?.detail && <Text size="caption" tone="muted">{`  ${chosen.detail}`}</Text>}
          </Text>
          <View className="pr-3">
            <Icon name="chevron-down" size={18} />
          </View>
        </Pressable>
      </View>
    </FieldFrame>
  );
}
