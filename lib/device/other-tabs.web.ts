/** Calls back with each key that another tab writes or removes. Returns the way to stop. */
export function watchOtherTabs(onStored: (key: string) => void): () => void {
  const tell = ({ key }: StorageEvent) => key && onStored(key);
  window.addEventListener('storage', tell);
  return () => window.removeEventListener('storage', tell);
}
