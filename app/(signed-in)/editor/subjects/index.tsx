import { useConsole } from '@/components/panels/editor/EditorGate';

export default function SubjectsRoute() {
  const { SubjectsPanel } = useConsole();
  return <SubjectsPanel />;
}
