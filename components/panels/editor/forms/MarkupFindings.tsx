import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { MarkupReport } from '@/core/markup/protocol';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

const MOST_SHOWN = 5;

interface Props {
  report: MarkupReport | undefined;
  onShowLine?(line: number): void;
}

/** A text's problems with their lines, or the word that its formulas are sound. */
export function MarkupFindings({ report, onShowLine }: Props) {
  const t = useEditorTexts();
  const { problems = [], formulaCount = 0 } = report ?? {};

  if (problems.length === 0) {
    return formulaCount === 0 ? null : (
      <View className="flex-row items-center gap-1.5">
        <Icon name="checkmark-circle" size={18} tone="success" />
        <Text tone="success" className="flex-1">
          {t('editor:findings.sound', { count: formulaCount })}
        </Text>
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      {problems.slice(0, MOST_SHOWN).map(({ line, message }, index) => (
        <Notice
          key={index}
          icon="alert-circle"
          accent="danger"
          // The message quotes LaTeX, whose braces must not pass through interpolation.
          text={`${t('editor:findings.line', { line })} ${message}`}
          action={
            onShowLine && { label: t('editor:findings.show'), onPress: () => onShowLine(line) }
          }
        />
      ))}
      <Text size="caption" tone="muted">
        {t('editor:findings.problems', { count: problems.length })}
      </Text>
    </View>
  );
}
