import { useConsole } from '@/components/panels/editor/EditorGate';

export default function VerifyRoute() {
  const { VerifyPanel } = useConsole();
  return <VerifyPanel />;
}
