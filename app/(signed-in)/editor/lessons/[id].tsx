import { useLocalSearchParams } from 'expo-router';

import { useConsole } from '@/components/panels/editor/EditorGate';

export default function LessonFormRoute() {
  const { LessonFormPanel } = useConsole();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonFormPanel id={id} />;
}
