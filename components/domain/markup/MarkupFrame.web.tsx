import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { FrameProps } from './frame';

export function MarkupFrame({ html, label, onMessage, ref }: FrameProps) {
  const iframe = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    // A sandboxed frame has no origin to name.
    () => ({ postMessage: (json) => iframe.current?.contentWindow?.postMessage(json, '*') }),
    [],
  );

  useLayoutEffect(() => {
    const receive = ({ source, data }: MessageEvent) => {
      if (source === iframe.current?.contentWindow && typeof data === 'string') onMessage?.(data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={iframe}
      title={label}
      // A closing modal gives the focus back, and takes out of the tab order what has no index.
      tabIndex={0}
      srcDoc={html}
      sandbox={onMessage ? 'allow-scripts' : ''}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
