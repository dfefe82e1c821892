import { useLocalSearchParams } from 'expo-router';

import { useConsole } from '@/components/panels/editor/EditorGate';

export default function ReviewRoute() {
  const { ReviewPanel } = useConsole();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewPanel id={id} />;
}
