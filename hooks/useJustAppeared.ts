import { useEffect, useState } from 'react';

const DOUBLE_TAP = 400;

/** True while a tap could still be the second half of the one that brought this component. */
export function useJustAppeared(): boolean {
  const [justAppeared, setJustAppeared] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustAppeared(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);
  return justAppeared;
}
