import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect } from 'react';

import type { User } from '@/core/schemas/user';
import type { Account } from '@/lib/account/open-account';
import { lessonsQuery, subjectsQuery } from '@/lib/queries/catalogue';

const AccountContext = createContext<Account | null>(null);
const ProfileContext = createContext<User | null>(null);

export function AccountProvider(props: { account: Account; profile: User; children: ReactNode }) {
  const { account, profile, children } = props;

  // Home must open offline, even for a student who came by a link and has never seen it.
  useEffect(() => {
    void account.queries.prefetchQuery(subjectsQuery(account));
    void account.queries.prefetchQuery(lessonsQuery(account, profile.grade));
  }, [account, profile.grade]);

  return (
    <AccountContext value={account}>
      <ProfileContext value={profile}>
        <QueryClientProvider client={account.queries}>{children}</QueryClientProvider>
      </ProfileContext>
    </AccountContext>
  );
}

function provided<T>(value: T | null): T {
  if (!value) throw new Error('This screen needs an AccountProvider');
  return value;
}

export function useAccount(): Account {
  return provided(use(AccountContext));
}

export function useProfile(): User {
  return provided(use(ProfileContext));
}
