import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Header } from '@/components/domain/screen/Header';
import { Pending } from '@/components/domain/screen/Pending';
import { Screen } from '@/components/domain/screen/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { loadPart } from '@/lib/load-part';

// The only file of this folder that students download. All the rest hangs from one import, since
// the bundler sends everyone whatever two lazy parts share.
const loadConsole = async () => (await loadPart(import('./editor-console'))).openConsole();

const ConsoleContext = createContext<Awaited<ReturnType<typeof loadConsole>> | null>(null);

/** The console's screens, for the routes behind the gate. */
export function useConsole() {
  const screens = use(ConsoleContext);
  if (!screens) throw new Error('This screen needs an EditorGate');
  return screens;
}

export function EditorGate() {
  const { t } = useTranslation();
  const isEditor = useProfile().role === 'editor';
  const load = useLoad(
    { queryKey: ['editor-console'], queryFn: loadConsole, staleTime: 'static' },
    isEditor,
  );

  if (isEditor && load.data) {
    return (
      <ConsoleContext value={load.data}>
        <load.data.ConsoleShell />
      </ConsoleContext>
    );
  }
  return (
    <Screen title={t('profile.console')} needsNetwork>
      <Header title={t('profile.console')} />
      <ScrollBody>
        {isEditor ? (
          <Pending load={load} height={78} />
        ) : (
          <DeadEnd icon="lock-closed" title={t('failure.not-allowed')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
