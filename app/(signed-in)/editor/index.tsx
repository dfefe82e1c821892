import { useConsole } from '@/components/panels/editor/EditorGate';

export default function ConsoleHomeRoute() {
  const { ConsoleHomePanel } = useConsole();
  return <ConsoleHomePanel />;
}
