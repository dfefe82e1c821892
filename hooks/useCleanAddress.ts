import { useNavigation, useRoute } from 'expo-router';
import { useEffect } from 'react';

/** Putting Home under a linked page, the router leaves its own `?initial=false` in the address. */
export function useCleanAddress(): void {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { initial } = (useRoute().params ?? {}) as { initial?: unknown };
  useEffect(() => {
    if (initial === undefined) return;
    // A navigator that is still mounting would overwrite the change.
    const timer = setTimeout(() => navigation.setParams({ initial: undefined }));
    return () => clearTimeout(timer);
  }, [initial, navigation]);
}
