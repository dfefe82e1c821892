import { getRandomBytes } from 'expo-crypto';

export function randomId(): string {
  return Array.from(getRandomBytes(10), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
