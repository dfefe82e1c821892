import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const SHOWN_FOR = { message: 4_000, withAction: 10_000 };

/** One toast at a time, drawn by the last of the hosts: a sheet's, when one covers the screen. */
export const toasts = createStore<{ toast?: Toast; hosts: string[] }>(() => ({ hosts: [] }));

/** Returns the way to take it down early. */
export function showToast(toast: Toast): () => void {
  const hide = () => {
    if (toasts.getState().toast === toast) hideToast();
  };
  toasts.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  setTimeout(hide, toast.action ? SHOWN_FOR.withAction : SHOWN_FOR.message);
  return hide;
}

export function hideToast(): void {
  toasts.setState({ toast: undefined });
}
