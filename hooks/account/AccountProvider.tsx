import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use } from 'react';

import type { User } from '@/core/schemas/user';
import type { Account } from '@/lib/account/open-account';

const AccountContext = createContext<Account | null>(null);
const ProfileContext = createContext<User | null>(null);

export function AccountProvider(props: { account: Account; profile: User; children: ReactNode }) {
  return (
    <AccountContext value={props.account}>
      <ProfileContext value={props.profile}>
        <QueryClientProvider client={props.account.queries}>{props.children}</QueryClientProvider>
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
