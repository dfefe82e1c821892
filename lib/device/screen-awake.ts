import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { randomId } from './random-id';

/** Returns the way to let the screen sleep again. A battery saver may refuse, which is no fault. */
export function keepScreenAwake(): () => void {
  const tag = randomId();
  const granted = activateKeepAwakeAsync(tag);
  granted.catch(() => {});
  return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
