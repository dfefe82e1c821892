import { useLocalSearchParams } from 'expo-router';

import { useConsole } from '@/components/panels/editor/EditorGate';

export default function HandoutFormRoute() {
  const { HandoutFormPanel } = useConsole();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HandoutFormPanel id={id} />;
}
