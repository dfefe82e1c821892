import { useLocalSearchParams } from 'expo-router';

import { useConsole } from '@/components/panels/editor/EditorGate';

export default function SubjectFormRoute() {
  const { SubjectFormPanel } = useConsole();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SubjectFormPanel id={id} />;
}
