import { useLocalSearchParams } from 'expo-router';

import { useConsole } from '@/components/panels/editor/EditorGate';

export default function LessonsRoute() {
  const { LessonsPanel } = useConsole();
  const { subject, grade } = useLocalSearchParams<{ subject?: string; grade?: string }>();
  return <LessonsPanel subject={subject} grade={grade} />;
}
