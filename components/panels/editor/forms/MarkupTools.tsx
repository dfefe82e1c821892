import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { figureSnippet, FORMULAS, type Snippet, VARIATION_TABLE } from '@/core/editor/snippets';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useNewFigure } from '@/hooks/editor/useNewFigure';

import { CribSheet } from './CribSheet';
import { FormulaGlyph, type FormulaName } from './FormulaGlyph';

const NAMES = Object.keys(FORMULAS) as FormulaName[];

export function MarkupTools({ onInsert }: { onInsert(snippet: Snippet): void }) {
  const t = useEditorTexts();
  const [cribOpen, setCribOpen] = useState(false);
  const figure = useNewFigure((id) => onInsert(figureSnippet(id, t('editor:tools.caption'))));
  return (
    <View role="toolbar" aria-label={t('editor:tools.title')} className="flex-row flex-wrap gap-1">
      {NAMES.map((name) => (
        <Pressable
          key={name}
          role="button"
          aria-label={t(`editor:tools.${name}`)}
          onPress={() => onInsert(FORMULAS[name])}
          className="h-touch w-touch items-center justify-center rounded-full border border-border bg-surface active:opacity-70"
        >
          <FormulaGlyph name={name} />
        </Pressable>
      ))}
      <Chip
        icon="trending-up"
        label={t('editor:tools.table')}
        spoken={t('editor:tools.variationTable')}
        onPress={() => onInsert(VARIATION_TABLE)}
      />
      <Chip
        icon={figure.busy ? 'hourglass-outline' : 'image-outline'}
        label={t(figure.busy ? 'editor:tools.sending' : 'editor:tools.figure')}
        disabled={figure.busy}
        onPress={figure.run}
      />
      <IconButton
        icon="help-circle-outline"
        tone="brand"
        label={t('editor:crib.title')}
        onPress={() => setCribOpen(true)}
      />
      <CribSheet open={cribOpen} onClose={() => setCribOpen(false)} />
    </View>
  );
}
