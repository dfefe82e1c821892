import { router, Stack, useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';

import { AccountProvider } from '@/hooks/account/AccountProvider';
import { useSession } from '@/hooks/account/useSession';

import { BackLeadsHome } from './BackLeadsHome';
import { ProfilePending } from './ProfilePending';
import { STACK_OPTIONS } from './stack-options';

/** Leaves for sign-in or setup, with the route to come back to. */
function Detour({ to, comeBack }: { to: '/sign-in' | '/setup'; comeBack: boolean }) {
  const [next] = useState(useUnstableGlobalHref());
  // A link can arrive while the sign-in screen is open: going back to it keeps what was typed.
  useFocusEffect(() =>
    router.dismissTo({ pathname: to, params: comeBack && next !== '/' ? { next } : {} }),
  );
  return null;
}

/** Lets through only someone who is signed in and has a profile. */
export function SignedInShell() {
  const session = useSession();
  const [openedByLink] = useState(session.status === 'signed-out');
  switch (session.status) {
    case 'starting':
      return null;
    case 'signed-out':
      return <Detour to="/sign-in" comeBack={openedByLink || !session.byChoice} />;
    case 'needs-profile':
      return <Detour to="/setup" comeBack />;
    case 'reading-profile':
      return <ProfilePending contact={session.identity.contact} failure={session.failure} />;
    case 'ready':
      return (
        <AccountProvider
          key={session.identity.uid}
          account={session.account}
          profile={session.profile}
        >
          <Stack screenOptions={STACK_OPTIONS} />
          <BackLeadsHome />
        </AccountProvider>
      );
  }
}
