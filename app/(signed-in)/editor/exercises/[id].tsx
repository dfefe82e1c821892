import { useLocalSearchParams } from 'expo-router';

import { useConsole } from '@/components/panels/editor/EditorGate';

export default function ExerciseFormRoute() {
  const { ExerciseFormPanel } = useConsole();
  const { id, from, tab } = useLocalSearchParams<{ id: string; from?: string; tab?: string }>();
  return <ExerciseFormPanel id={id} from={from} tab={tab} />;
}
