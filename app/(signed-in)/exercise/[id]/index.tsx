import { useLocalSearchParams } from 'expo-router';

import { ExercisePanel } from '@/components/panels/exercise/ExercisePanel';

export default function ExerciseRoute() {
  const { id, handout } = useLocalSearchParams<{ id: string; handout?: string }>();
  return <ExercisePanel id={id} handoutId={handout} />;
}
