import { useConsole } from '@/components/panels/editor/EditorGate';

export default function ExercisesRoute() {
  const { ExercisesPanel } = useConsole();
  return <ExercisesPanel />;
}
