import { useImperativeHandle, useReducer, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { FrameProps } from './frame';

export function MarkupFrame({ html, label, onMessage, ref }: FrameProps) {
  const webView = useRef<WebView>(null);
  // A phone short of memory ends the page's process, and the view then stays blank for good.
  const [life, revive] = useReducer((count: number) => count + 1, 0);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => webView.current?.postMessage(json) }),
    [],
  );
  const isStill = !onMessage;

  return (
    <WebView
      key={life}
      ref={webView}
      source={{ html }}
      accessibilityLabel={label}
      javaScriptEnabled={!isStill}
      onMessage={onMessage && ((event) => onMessage(event.nativeEvent.data))}
      // An address outside the list would be handed to another app, so all are listed, then refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // iOS would make a phone number of any long figure.
      dataDetectorTypes={['none']}
      onRenderProcessGone={revive}
      onContentProcessDidTerminate={revive}
      // The page is told the text size on both platforms, so Android must not apply it again.
      textZoom={100}
      scrollEnabled={isStill}
      setBuiltInZoomControls={isStill}
      overScrollMode="never"
      showsVerticalScrollIndicator={isStill}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
