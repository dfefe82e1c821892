const EVENTS = ['online', 'offline'];

/** In Chromium, NetInfo ignores these events for another that does not always come with them. */
export function watchSignal(onChange: (connected: boolean) => void): () => void {
  const tell = () => onChange(navigator.onLine);
  for (const name of EVENTS) window.addEventListener(name, tell);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, tell));
}
