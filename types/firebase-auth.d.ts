import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The phone build exports it, but the package publishes only the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
