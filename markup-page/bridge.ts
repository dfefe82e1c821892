import type { AppMessage, PageMessage } from '@/core/markup/protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(json: string): void };
  }
}

export function tellApp(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, '*');
}

export function listenToApp(receive: (message: AppMessage) => void): void {
  // Android sends to `document` and iOS to `window`: capturing on `window` hears both.
  window.addEventListener(
    'message',
    ({ source, data }) => {
      const isFromApp = window.ReactNativeWebView !== undefined || source === window.parent;
      if (isFromApp && typeof data === 'string') receive(JSON.parse(data));
    },
    true,
  );
}
