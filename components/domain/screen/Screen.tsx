import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { describePage } from '@/lib/device/page';

import { ConnectionStrip } from './ConnectionStrip';

interface Props {
  /** Names the page in a browser. */
  title: string;
  children: ReactNode;
  /** Stays at the bottom, and keeps clear of the home bar itself. */
  footer?: ReactNode;
  /** The tab bar is below, so the home bar is its concern. */
  inTabs?: boolean;
  /** For screens where nothing waits to be sent, so the offline strip would mislead. */
  needsNetwork?: boolean;
}

/** The frame of every screen: insets, keyboard, toasts and the state of the network. */
export function Screen({ title, children, footer, inTabs, needsNetwork }: Props) {
  const { i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) describePage(title, i18n.language);
  }, [focused, title, i18n.language]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for it is given back.
      keyboardVerticalOffset={inTabs ? 0 : -insets.bottom}
      style={{ flex: 1 }}
    >
      <View
        role="main"
        // A browser only draws one tab over the others, whose buttons the keyboard would still reach.
        className={`flex-1 bg-background ${inTabs && !focused ? 'web:invisible' : ''}`}
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: inTabs || footer ? 0 : insets.bottom,
        }}
      >
        <View className="flex-1">
          {children}
          {focused && <ToastHost />}
        </View>
        {focused && <ConnectionStrip tellsOffline={!needsNetwork} underBar={!!footer} />}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}
