import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type ScrollView, View } from 'react-native';

import { ReportSheet } from '@/components/domain/exercise/ReportSheet';
import { statementBlocks } from '@/components/domain/exercise/statement-blocks';
import { MarkupView } from '@/components/domain/markup/MarkupView';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { COLUMN, ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/core/schemas/exercise';
import { useReport } from '@/hooks/exercise/useReport';

/** Opens one question at a time, so that a student stuck on the first can still try the next. */
export function SolutionSteps({ exercise, text }: { exercise: Exercise; text: string }) {
  const { t } = useTranslation();
  const [statementShown, setStatementShown] = useState(false);
  const [questions, setQuestions] = useState<string[]>();
  const [visibleQuestions, setVisibleQuestions] = useState(1);
  const report = useReport(exercise.id);
  const nextLabel = questions?.[visibleQuestions];
  const body = useRef<ScrollView>(null);
  const placeInSolution = useRef(0);

  function toggleStatement(): void {
    setStatementShown(!statementShown);
    body.current?.scrollTo({ y: statementShown ? placeInSolution.current : 0, animated: false });
  }

  return (
    <>
      <View className={`${COLUMN} pb-3`}>
        <Pressable
          role="button"
          aria-expanded={statementShown}
          onPress={toggleStatement}
          className="min-h-12 flex-row items-center gap-3 rounded-card border border-border bg-surface px-3.5 active:bg-muted-tint"
        >
          <Icon name="document-text-outline" size={20} tone="muted" />
          <Text className="flex-1">{t('solution.showStatement')}</Text>
          <Icon name={statementShown ? 'chevron-up' : 'chevron-down'} size={18} />
        </Pressable>
      </View>
      <ScrollBody
        ref={body}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          if (!statementShown) placeInSolution.current = nativeEvent.contentOffset.y;
        }}
      >
        <MarkupView
          label={t('solution.title')}
          blocks={[
            ...(statementShown ? statementBlocks(exercise) : []),
            { key: ':solution', source: text, look: 'card', visibleQuestions },
          ]}
          onRendered={(reports) => setQuestions(reports[':solution']?.questions)}
        />
        {questions && (
          <View>
            {nextLabel !== undefined && (
              <>
                <Button
                  variant="tinted"
                  icon="eye-outline"
                  label={t('solution.showQuestion', { label: nextLabel })}
                  onPress={() => setVisibleQuestions(visibleQuestions + 1)}
                />
                <Button
                  variant="link"
                  label={t('solution.showAll')}
                  onPress={() => setVisibleQuestions(questions.length)}
                />
              </>
            )}
            <Button
              variant="quiet"
              icon="flag-outline"
              label={t('report.title')}
              onPress={report.open}
            />
          </View>
        )}
      </ScrollBody>
      <ReportSheet {...report} />
    </>
  );
}
