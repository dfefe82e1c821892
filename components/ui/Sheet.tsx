import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { motion } from '@/constants/design';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useCloseWhenCovered } from './useCloseWhenCovered';
import { useReducedMotion } from './useReducedMotion';

export const useOpenSheetCount = create(() => 0);

interface Props {
  open: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The buttons, which stay in reach while the rest scrolls. */
  footer?: ReactNode;
}

export function Sheet({ open, title, onClose, children, footer }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Android's window can leave out the system bars, and a browser's frame misses a resize.
  const sizes = [useSafeAreaFrame(), useWindowDimensions()];
  const duration = useReducedMotion() ? 1 : motion.short;
  useCloseWhenCovered(open, onClose);

  useEffect(() => {
    if (!open) return;
    // The sheet makes room only for a keyboard that it sees opening.
    Keyboard.dismiss();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [open]);

  return (
    <Modal
      isVisible={open}
      aria-label={title}
      onBackButtonPress={onClose}
      customBackdrop={<View className="flex-1 bg-text" />}
      backdropOpacity={0.45}
      deviceWidth={Math.max(...sizes.map(({ width }) => width))}
      deviceHeight={Math.max(...sizes.map(({ height }) => height))}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that is given back.
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 web:outline-none"
          style={{ minHeight: insets.top + 16 }}
        />
        <View
          className="w-full max-w-column shrink self-center rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center pl-4 pr-1.5 pt-2.5">
            <Text level={2} size="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
          </View>
          <View className="shrink">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-4 pb-4 pt-1"
            >
              {children}
            </ScrollView>
            {open && <ToastHost />}
          </View>
          {footer && <View className="gap-1 px-4 pb-3">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
