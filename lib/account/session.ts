import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { asFailure, type Failure } from '@/core/failure';
import type { Identity } from '@/core/schemas/credentials';
import { type ProfileInput, type User, userSchema } from '@/core/schemas/user';
import type { Firebase } from '@/lib/firebase/open-firebase';
import { fetchProfile, updateProfile } from '@/lib/firebase/profile';
import { serverFor } from '@/lib/firebase/server';
import { storageOf } from '@/lib/storage/account-storage';
import type { BudgetedDisk } from '@/lib/storage/budgeted-disk';

import { followIdentity } from './identity';
import { type Account, openAccount } from './open-account';
import { stayCurrent } from './stay-current';

type SignedIn = { identity: Identity; account: Account } & (
  | { status: 'reading-profile'; failure?: Failure }
  | { status: 'needs-profile' }
  | { status: 'ready'; profile: User }
);

export type SessionState =
  | { status: 'starting' }
  /** After a sign-out by choice, the next student does not land on the last one's page. */
  | { status: 'signed-out'; byChoice: boolean }
  | SignedIn;

/** What the student is to be told, wherever they are. */
interface Notices {
  onWithdrawn(): void;
  onErased(): void;
  onSignedOut(byChoice: boolean): void;
}

export type Session = ReturnType<typeof createSession>;

/** Who is using the app. It opens from what the phone stored; only Auth signs anyone out. */
export function createSession(firebase: Firebase, disk: BudgetedDisk, notices: Notices) {
  const store = createStore<SessionState>(() => ({ status: 'starting' }));
  const signIn = followIdentity(firebase, disk, enter);
  let identity: Identity | null | undefined;
  let current: { identity: Identity; account: Account } | undefined;
  let stopSyncing = () => {};

  function close(): void {
    identity = current = undefined;
    stopSyncing();
  }

  async function enter(next: Identity | null, byChoice: boolean): Promise<void> {
    if (identity !== undefined && next?.uid === identity?.uid) return;
    if (identity && !next) notices.onSignedOut(byChoice);
    close();
    identity = next;
    if (!next) return store.setState({ status: 'signed-out', byChoice }, true);

    const storage = storageOf(disk, next.uid);
    const [account, profile] = await Promise.all([
      openAccount(serverFor(firebase, next.uid), storage, explainRefusal),
      storage.kept.read('profile', userSchema),
    ]);
    if (identity !== next) return;
    current = { identity: next, account };
    if (profile) store.setState({ ...current, status: 'ready', profile }, true);
    stopSyncing = stayCurrent(account, refreshProfile);
    await refreshProfile();
  }

  function explainRefusal({ kind }: Failure): void {
    if (kind === 'not-found') notices.onWithdrawn();
    if (kind === 'not-allowed') void refreshProfile();
  }

  function knownProfile(): User | undefined {
    const state = store.getState();
    const isOpen = state.status === 'ready' && state.account === current?.account;
    return isOpen ? state.profile : undefined;
  }

  function showProfile(owner: typeof current, profile: User): void {
    if (!owner || owner !== current) return;
    void owner.account.storage.kept.write('profile', profile);
    store.setState({ ...owner, status: 'ready', profile }, true);
  }

  async function refreshProfile(): Promise<void> {
    const owner = current;
    const known = knownProfile();
    if (!owner) return;
    if (!known && store.getState().status !== 'needs-profile') {
      store.setState({ ...owner, status: 'reading-profile' }, true);
    }
    try {
      // An unchanged profile stays the same object, or every open screen would be drawn again.
      const profile = replaceEqualDeep(known, await fetchProfile(owner.account.server));
      // A save or a sign-out that came meanwhile is newer than this answer.
      if (owner !== current || known !== knownProfile()) return;
      if (profile && !profile.deletionRequestedAt) showProfile(owner, profile);
      else if (profile || known) await eraseAndSignOut();
      else store.setState({ ...owner, status: 'needs-profile' }, true);
    } catch (error) {
      if (owner !== current || store.getState().status !== 'reading-profile') return;
      store.setState({ ...owner, status: 'reading-profile', failure: asFailure(error) }, true);
    }
  }

  async function saveProfile(input: ProfileInput): Promise<void> {
    const owner = current;
    const known = knownProfile();
    if (!owner) return;
    const { server } = owner.account;
    if (known) await updateProfile(server, input);
    showProfile(owner, known ? { ...known, ...input } : await server.call('createProfile', input));
  }

  /** The account was deleted, from this phone or another. */
  async function eraseAndSignOut(): Promise<void> {
    stopSyncing();
    await current?.account.storage.erase();
    await signIn.signOut();
    notices.onErased();
  }

  /** Returns the way to stop: Android can start the app again in the same runtime. */
  function start(): () => void {
    const stopFollowing = signIn.start();
    return () => {
      stopFollowing();
      close();
    };
  }

  return { store, start, refreshProfile, saveProfile, signOut: signIn.signOut, eraseAndSignOut };
}
