import { useConsole } from '@/components/panels/editor/EditorGate';

export default function HandoutListRoute() {
  const { HandoutListPanel } = useConsole();
  return <HandoutListPanel />;
}
