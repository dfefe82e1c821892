import { z } from 'zod';

import { type Identity, identitySchema } from '@/core/schemas/credentials';
import type { Firebase } from '@/lib/firebase/open-firebase';
import { endSignIn, watchIdentity } from '@/lib/firebase/sign-in';
import { storageOf } from '@/lib/storage/account-storage';
import type { BudgetedDisk } from '@/lib/storage/budgeted-disk';

const NAME = 'identity';
/** A sign-out that Auth has yet to carry out. */
const LEAVING = 'leaving';
const storedSchema = identitySchema.or(z.literal(LEAVING));

/** Who is signed in. The phone answers first, since on a silent network Auth takes a minute. */
export function followIdentity(
  firebase: Firebase,
  disk: BudgetedDisk,
  onChange: (identity: Identity | null, byChoice: boolean) => void,
) {
  const phone = storageOf(disk, 'phone').kept;
  let leaving = false;

  function hearAuth(identity: Identity | null): void {
    if (leaving && identity) return;
    leaving = false;
    void phone.write(NAME, identity);
    onChange(identity, false);
  }

  async function signOut(): Promise<void> {
    leaving = true;
    void phone.write(NAME, LEAVING);
    onChange(null, true);
    // If the disk fails Auth, the next start tries again.
    await endSignIn(firebase).then(
      () => leaving && hearAuth(null),
      () => (leaving = false),
    );
  }

  /** Returns the way to stop. */
  function start(): () => void {
    let stopped = false;
    let stopHearing = () => {};
    void phone.read(NAME, storedSchema).then((stored) => {
      if (stopped) return;
      if (stored === LEAVING) void signOut();
      else if (stored) onChange(stored, false);
      stopHearing = watchIdentity(firebase, hearAuth);
    });
    return () => {
      stopped = true;
      stopHearing();
    };
  }

  return { start, signOut };
}
