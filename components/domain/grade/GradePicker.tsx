import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { type Grade, GRADES } from '@/core/schemas/school';

interface Props extends FieldFrameProps {
  value: Grade | undefined;
  onChange(grade: Grade): void;
}

export function GradePicker({ value, onChange, ...frame }: Props) {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row gap-2.5">
        {GRADES.map((grade) => {
          const checked = grade === value;
          const tone = checked ? 'brand' : 'plain';
          return (
            <Pressable
              key={grade}
              role="radio"
              aria-checked={checked}
              aria-label={t(`school.grade.${grade}`)}
              onPress={() => onChange(grade)}
              className={`min-h-24 flex-1 items-center justify-center rounded-card active:opacity-70 ${checked ? 'border-2 border-brand bg-brand-tint' : 'border border-border bg-surface'}`}
            >
              <Text strong size="heading" tone={tone} maxFontSizeMultiplier={1.2}>
                {t(`school.gradeShort.${grade}`)}
              </Text>
              <Text tone={tone} maxFontSizeMultiplier={1.2}>
                {t(`school.grade.${grade}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
