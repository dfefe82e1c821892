import { useLocalSearchParams } from 'expo-router';

import { HandoutPanel } from '@/components/panels/handouts/HandoutPanel';

export default function HandoutRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HandoutPanel id={id} />;
}
