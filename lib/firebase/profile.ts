import { doc, updateDoc } from 'firebase/firestore/lite';

import { type ProfileInput, type User, userSchema } from '@/core/schemas/user';

import { readOne } from './reads';
import type { Server } from './server';

export function fetchProfile(server: Server): Promise<User | null> {
  return readOne(server, userSchema, 'users', server.uid);
}

export function updateProfile(server: Server, input: ProfileInput): Promise<void> {
  return server.firestore((db) => updateDoc(doc(db, 'users', server.uid), input));
}
