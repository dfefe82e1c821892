import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colorOf } from '@/components/ui/tones';
import type { Resource } from '@/core/schemas/resource';
import { useReport } from '@/hooks/exercise/useReport';
import { useResource, useResources } from '@/hooks/exercise/useResource';

import { ReportSheet } from './ReportSheet';
import { VideoPlayer } from './VideoPlayer';

const ICONS = { pdf: 'document-text', link: 'link', video: 'play-circle' } as const;

function ResourceRow({ resource }: { resource: Resource }) {
  const { t } = useTranslation();
  const { state, open, openAnyway, stopPlaying, explainPlayerError } = useResource(resource);
  const report = useReport(resource.exerciseId, 'broken_resource');
  return (
    <>
      <Card onPress={open.run} className="flex-row items-center gap-3">
        {open.busy ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colorOf('brand')}
            className="h-6 w-6"
          />
        ) : (
          <Icon name={ICONS[resource.type]} size={24} tone="brand" />
        )}
        <Text className="flex-1">{resource.title}</Text>
        <Text size="caption" tone="muted">
          {t(`resources.type.${resource.type}`)}
        </Text>
      </Card>
      {state === 'broken' && (
        <View>
          <Notice
            icon="alert-circle-outline"
            accent="danger"
            text={t('resources.unavailable')}
            action={{ label: t('exercise.report'), onPress: report.open }}
          />
          <Button
            variant="quiet"
            icon="open-outline"
            label={t('resources.openAnyway')}
            onPress={openAnyway.run}
          />
        </View>
      )}
      <Sheet open={state === 'playing'} title={resource.title} onClose={stopPlaying}>
        <VideoPlayer url={resource.url} onError={explainPlayerError} />
      </Sheet>
      <ReportSheet {...report} />
    </>
  );
}

export function ResourceList({ resources }: { resources: Resource[] }) {
  const { t } = useTranslation();
  if (resources.length === 0) return null;
  return (
    <Section
      title={t('resources.title')}
      aside={
        <Text size="caption" tone="muted">
          {t('resources.optional')}
        </Text>
      }
    >
      {resources.map((resource) => (
        <ResourceRow key={resource.id} resource={resource} />
      ))}
    </Section>
  );
}

export function Resources({ exerciseId }: { exerciseId: string }) {
  return <ResourceList resources={useResources(exerciseId)} />;
}
