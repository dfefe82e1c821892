/** Only a browser runs the app twice on one storage. */
export function watchOtherTabs(_onStored: (key: string) => void): () => void {
  return () => undefined;
}
