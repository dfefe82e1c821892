import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/domain/screen/Screen';
import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useOffline } from '@/hooks/useOffline';
import { CONSOLE_ROUTE } from '@/lib/editor/routes';

import { useLayout } from './useLayout';

/** The console's counterpart of the student's column. */
export const PAGE = 'w-full max-w-[1100px] self-center px-4 md:px-6';

interface Props {
  title: string;
  /** Under the title. */
  detail?: string;
  /** The route that Back leads to. A section needs none. */
  back?: string;
  /** Beside the title on a wide screen, under the thumb on a phone. */
  actions?: ReactNode;
  /** Stays in sight under the title. */
  notice?: ReactNode;
  /** A second column, for a screen that has room for one. */
  aside?: ReactNode;
  children: ReactNode;
}

export function ConsolePage({ title, detail, back, actions, notice, aside, children }: Props) {
  const t = useEditorTexts();
  const { sideBar, largeTitle } = useLayout();
  const offline = useOffline();
  const buttons = actions && (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">{actions}</View>
  );

  return (
    <Screen
      title={title}
      footer={!sideBar && buttons && <BottomBar>{buttons}</BottomBar>}
      needsNetwork
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <View className={`${PAGE} gap-2 pb-3 ${sideBar ? 'pt-5' : 'pt-3'}`}>
            <View className="min-h-control flex-row items-center gap-1">
              {(back || !sideBar) && (
                <IconButton
                  icon="chevron-back"
                  label={t('common.back')}
                  onPress={() => router.dismissTo(back ?? CONSOLE_ROUTE)}
                  className="-ml-3"
                />
              )}
              <View className="mr-2 flex-1">
                <Text level={1} size={largeTitle ? 'heading' : 'title'} numberOfLines={2}>
                  {title}
                </Text>
                {detail !== undefined && (
                  <Text size="caption" tone="muted" aria-live="polite" className="min-h-[18px]">
                    {detail}
                  </Text>
                )}
              </View>
              {sideBar && buttons}
            </View>
            {offline && <Notice icon="cloud-offline-outline" text={t('editor:shell.offline')} />}
            {notice}
          </View>
          {children}
        </View>
        {aside}
      </View>
    </Screen>
  );
}
