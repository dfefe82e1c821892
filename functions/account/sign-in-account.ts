import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';

export async function findAccount(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  return (await getAuth().getUsers([identifier])).users[0];
}
