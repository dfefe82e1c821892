import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * A link can put another screen over the one that opened a modal. iOS would keep the modal on top,
 * and Android would take it away without a word, so that it still counted as open.
 */
export function useCloseWhenCovered(open: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (open) return navigation.addListener('blur', () => close());
  }, [navigation, open]);
}
