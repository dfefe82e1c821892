import { useEffect, useId } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '@/constants/design';

import { Text } from './Text';
import { hideToast, toasts } from './toasts';

/** Draws the toast at the foot of its parent, so that it never covers the buttons below. */
export function ToastHost() {
  const id = useId();
  const toast = useStore(toasts, (state) => (state.hosts.at(-1) === id ? state.toast : undefined));

  useEffect(() => {
    toasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => toasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View className="absolute bottom-3 w-full max-w-column self-center px-4">
      <View role="alert" className="flex-row items-center gap-3 rounded-card bg-text px-4">
        <Text tone="inverse" className="flex-1 py-3.5">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            className="min-h-touch justify-center active:opacity-70"
          >
            <Text strong style={{ color: colors.spark }}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
