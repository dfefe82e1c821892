import { useLocalSearchParams } from 'expo-router';

import { SolutionPanel } from '@/components/panels/exercise/SolutionPanel';

export default function SolutionRoute() {
  const { id, handout } = useLocalSearchParams<{ id: string; handout?: string }>();
  return <SolutionPanel id={id} handoutId={handout} />;
}
