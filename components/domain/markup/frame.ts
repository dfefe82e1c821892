import type { Ref } from 'react';

export interface FrameHandle {
  postMessage(json: string): void;
}

/** A frame fills its parent, and never leaves the document that it is given. */
export interface FrameProps {
  html: string;
  label: string;
  /** Without it the frame runs no script at all, and scrolls and zooms by itself. */
  onMessage?(json: string): void;
  ref?: Ref<FrameHandle>;
}
