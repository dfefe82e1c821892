import { useEffect, useState } from 'react';

const TYPING_PAUSE = 350;

/** The text as it stood when the typing last paused. An emptied field does not wait. */
export function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? TYPING_PAUSE : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
