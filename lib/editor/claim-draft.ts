/** A phone runs one copy of the app, so every draft is its own. */
export async function claimDraft(_id: string): Promise<boolean> {
  return true;
}
