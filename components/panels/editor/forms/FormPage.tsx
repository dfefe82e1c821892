import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { PageBody } from '@/components/panels/editor/shell/PageBody';
import { useLayout } from '@/components/panels/editor/shell/useLayout';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { DraftState } from '@/hooks/editor/useDraftForm';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Lock } from '@/hooks/editor/useLock';
import type { Opened } from '@/hooks/editor/useOpened';
import { type ContentKind, sectionRoute } from '@/lib/editor/routes';

import { FormEnd } from './FormEnd';
import { NewerVersion } from './NewerVersion';

interface Props {
  kind: ContentKind;
  opened: Opened<unknown>;
  forms: DraftState[];
  lock: Lock | undefined;
  /** Left out when nothing on the page can be changed. */
  save?: { run(): void; busy: boolean };
  /** Beside the save button. */
  toggle?: ReactNode;
  back?: string;
  /** The student's view of what is typed. */
  preview?: ReactNode;
  /** Names the text that the preview opens with. When it changes, the preview returns there. */
  previewOf?: string;
  /** The server's version, shown when it is newer than the one typed over. */
  newer: ReactNode;
  children: ReactNode;
}

export function FormPage(props: Props) {
  const { kind, opened, forms, lock, save, toggle, back, preview, previewOf, newer } = props;
  const t = useEditorTexts();
  const { columns } = useLayout();
  const previewPane = useRef<ScrollView>(null);
  useEffect(() => void previewPane.current?.scrollTo({ y: 0, animated: false }), [previewOf]);
  const exists = opened.stored !== null;
  const outdated = forms.filter((form) => form.outdated);
  const atRest = exists ? 'upToDate' : 'blank';
  const state = forms.some((form) => form.unsaved) ? 'unsaved' : atRest;
  const previewTitle = (
    <Text level={2} size="caption" tone="muted">
      {t('editor:form.preview')}
    </Text>
  );

  return (
    <ConsolePage
      title={t(`editor:${kind}.${lock ? 'view' : exists ? 'edit' : 'new'}`)}
      detail={lock && state !== 'unsaved' ? t('editor:list.readOnly') : t(`editor:form.${state}`)}
      back={back ?? sectionRoute(`${kind}s`)}
      actions={
        save && (
          <>
            {toggle}
            <Button
              label={t('common.save')}
              busy={save.busy}
              onPress={save.run}
              className="min-w-36 grow"
            />
          </>
        )
      }
      aside={
        preview &&
        columns && (
          <View className="gap-3 bg-muted-tint px-4 py-5">
            {previewTitle}
            <ScrollView
              ref={previewPane}
              tabIndex={0}
              className="w-[360px] rounded-sheet bg-background"
              contentContainerClassName="gap-3 p-4"
            >
              {preview}
            </ScrollView>
          </View>
        )
      }
      notice={
        outdated.length > 0 && (
          <NewerVersion forms={outdated}>
            {exists ? newer : <Text>{t('failure.not-found')}</Text>}
          </NewerVersion>
        )
      }
    >
      <PageBody>
        {props.children}
        {preview && !columns && (
          <View className="mt-2 gap-3 border-y border-border py-4">
            {previewTitle}
            <View className="gap-3 sm:w-[328px]">{preview}</View>
          </View>
        )}
        <FormEnd kind={kind} id={opened.id} forms={forms} deletable={exists && !lock} />
      </PageBody>
    </ConsolePage>
  );
}
