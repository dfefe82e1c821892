const claimed = new Set<string>();

/** Makes a draft this tab's until it closes or reloads. False if another tab has it. */
export async function claimDraft(id: string): Promise<boolean> {
  // A page served without https has no locks.
  if (claimed.has(id) || !navigator.locks) return true;
  return new Promise((resolve) => {
    navigator.locks
      .request(`draft:${id}`, { ifAvailable: true }, (lock) => {
        if (lock) claimed.add(id);
        resolve(claimed.has(id));
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(true));
  });
}
