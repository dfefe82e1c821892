import { useConsole } from '@/components/panels/editor/EditorGate';

export default function ReportsRoute() {
  const { ReportsPanel } = useConsole();
  return <ReportsPanel />;
}
