import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkupView } from '@/components/domain/markup/MarkupView';
import { placeName } from '@/components/domain/place-name';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { accents } from '@/constants/design';
import type { MarkupReport } from '@/core/markup/protocol';
import type { Handout } from '@/core/schemas/handout';

const LONG_TITLE = 40;
const FORMULA = /\$+[^$]+\$+/g;
const UNSEEN = { position: 'absolute', width: '100%', opacity: 0 } as const;

interface Props {
  handout: Pick<Handout, 'subjectId' | 'grade' | 'title' | 'intro'>;
  done: number;
  total: number;
  /** The intro's report is under the key `intro`. */
  onRendered?(reports: Record<string, MarkupReport>): void;
}

/** Until it is typeset its bare words stand in, so that the rows below do not move under a thumb. */
function Intro({ source, onRendered }: { source: string } & Pick<Props, 'onRendered'>) {
  const { t } = useTranslation();
  const [drawn, setDrawn] = useState(false);
  return (
    <View className="overflow-hidden">
      {!drawn && <Text>{source.replace(FORMULA, '…').trim()}</Text>}
      <View aria-hidden={!drawn} collapsable={false} style={!drawn && UNSEEN}>
        <MarkupView
          label={t('handouts.intro')}
          blocks={[{ key: 'intro', source, look: 'plain' }]}
          onRendered={(reports) => {
            setDrawn(true);
            onRendered?.(reports);
          }}
        />
      </View>
    </View>
  );
}

export function HandoutCover({ handout, done, total, onRendered }: Props) {
  const { t } = useTranslation();
  const { subjectId, title, intro } = handout;
  return (
    <View className="gap-2 rounded-sheet p-4" style={{ backgroundColor: accents[subjectId].tint }}>
      <Text size="caption" tone={subjectId}>
        {placeName(handout)}
      </Text>
      <Text level={2} size={title.length > LONG_TITLE ? 'title' : 'heading'}>
        {title}
      </Text>
      {intro.trim() !== '' && <Intro source={intro} onRendered={onRendered} />}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ProgressBar share={done / total} accent={subjectId} onTint />
        </View>
        <Text strong>{t('handouts.progress', { done, total })}</Text>
      </View>
    </View>
  );
}
